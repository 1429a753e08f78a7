import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeJupiterMoons } from '../../utils/astronomy/jupiterMoons';
import { getHiddenReason } from '../../utils/globe/moonStrip';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MoonStrip } from './MoonStrip';

function MoonOffset({ moon }) {
  const { t } = useTranslation('globe');
  const name = t(`moons.names.${moon.id}`);
  const radii = Math.abs(moon.eastRadii).toFixed(1);
  const side = t(`objects:compassPoints.${moon.eastRadii < 0 ? 'west' : 'east'}`);
  const tone = getHiddenReason(moon) ? 'secondary' : 'primary';
  return (
    <View accessible aria-label={t('moons.offsetLabel', { name, radii, side })}>
      <AppText variant="footnote" tone="secondary">
        {name}
      </AppText>
      <View className="flex-row items-baseline gap-[3px]">
        <AppText variant="label" tone={tone}>
          {radii}
        </AppText>
        <AppText variant="footnote" tone={tone}>
          {side}
        </AppText>
      </View>
    </View>
  );
}

function HiddenMoonNote({ moon }) {
  const { t } = useTranslation('globe');
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="eye-off-outline" tone="warning" sizePt={14} />
      <AppText variant="footnote" tone="warning" className="shrink">
        {t(`moons.hiddenReasons.${getHiddenReason(moon)}`, { name: t(`moons.names.${moon.id}`) })}
      </AppText>
    </View>
  );
}

/** Renders the Galilean moons at `timeMs`: a MoonStrip, their offsets and any hidden reasons. */
export function JupiterMoons({ timeMs }) {
  const { t } = useTranslation('globe');
  const moons = computeJupiterMoons(timeMs);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-2 pb-1">
        <AppText variant="overline" tone="secondary" role="heading">
          {t('moons.title')}
        </AppText>
        <AppText variant="footnote" tone="secondary">
          {t('moons.unit')}
        </AppText>
      </View>
      <MoonStrip moons={moons} />
      <View className="flex-row flex-wrap justify-between gap-1">
        {moons.map((moon) => (
          <MoonOffset key={moon.id} moon={moon} />
        ))}
      </View>
      {moons.filter(getHiddenReason).map((moon) => (
        <HiddenMoonNote key={moon.id} moon={moon} />
      ))}
    </View>
  );
}
