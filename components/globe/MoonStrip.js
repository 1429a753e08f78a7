import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutMoonStrip, STRIP_WIDTH_RADII } from '../../utils/globe/moonStrip';
import { AppText, MaxFontScaleContext } from '../AppText';

function toPercentage(fraction) {
  return `${fraction * 100}%`;
}

const JUPITER_STYLE = { width: toPercentage(2 / STRIP_WIDTH_RADII), aspectRatio: 1 };

/**
 * Renders a scale diagram of Jupiter and the visible `moons`, with east on the left. It duplicates
 * the offsets that JupiterMoons lists, so it is `aria-hidden` and its font scale is fixed at 1.
 */
export function MoonStrip({ moons }) {
  const { t } = useTranslation('globe');
  return (
    <MaxFontScaleContext value={1}>
      <View className="h-[30px] flex-row gap-1" aria-hidden>
        <AppText variant="footnote" tone="accent">
          {t('moons.east')}
        </AppText>
        <View className="h-4 flex-1 flex-row items-center">
          <View className="h-px flex-1 bg-line" />
          <View className="rounded-full bg-orangeStar" style={JUPITER_STYLE} />
          <View className="h-px flex-1 bg-line" />
          {layoutMoonStrip(moons).map(({ id, dotFraction, labelFraction }) => (
            <Fragment key={id}>
              <View
                className="absolute top-1.5 -ml-0.5 h-1 w-1 rounded-full bg-primary"
                style={{ left: toPercentage(dotFraction) }}
              />
              <AppText
                variant="footnote"
                tone="secondary"
                className="absolute top-3.5 -ml-2 h-4 w-4 text-center"
                style={{ left: toPercentage(labelFraction) }}
              >
                {t(`moons.initials.${id}`)}
              </AppText>
            </Fragment>
          ))}
        </View>
        <AppText variant="footnote" tone="accent">
          {t('moons.west')}
        </AppText>
      </View>
    </MaxFontScaleContext>
  );
}
