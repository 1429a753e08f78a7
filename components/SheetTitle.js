import { Text, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { ROW_PRESSED_SCALE } from './theme';
import { useLayoutSize } from '../hooks/useLayoutSize';

const ROW_CLASSES = 'min-h-11 flex-row items-center gap-2.5';
const CHEVRON_SIZE_PT = 14;

/** Text variants, largest first, with the width that each needs for one character of the title. */
const TITLE_SIZES = [
  { variant: 'display', characterWidthPt: 15.5 },
  { variant: 'title', characterWidthPt: 11.5 },
  // 'heading' may wrap, so it needs about 60% of its mean character width of 9 pt.
  { variant: 'heading', characterWidthPt: 5.5 },
];

/** Returns the largest variant that fits `widthPt`. 'display' also requires `isEmphasized`. */
function selectTitleVariant(title, widthPt, isEmphasized) {
  const allowedSizes = TITLE_SIZES.filter(({ variant }) => isEmphasized || variant !== 'display');
  const size = allowedSizes.find(
    ({ characterWidthPt }) => title.length * characterWidthPt <= widthPt
  );
  return size?.variant ?? 'label';
}

/**
 * The heading of a BottomSheet.
 *
 * @param overline small text above `title`
 * @param picture an element before the texts
 * @param titleAction `{ label, onPress }`, which makes the heading a button
 */
export function SheetTitle({ overline, title, picture, titleAction, isEmphasized }) {
  const [size, handleLayout] = useLayoutSize();
  const widthPt = (size?.width ?? Infinity) - (titleAction ? CHEVRON_SIZE_PT : 0);
  const content = (
    <>
      {picture}
      <View className="flex-1" onLayout={handleLayout}>
        {overline && (
          <AppText variant="overline" tone="accent">
            {overline}
          </AppText>
        )}
        <AppText
          variant={selectTitleVariant(title, widthPt, isEmphasized)}
          role="heading"
          aria-label={title}
        >
          <Text>{title}</Text>
          {titleAction && <Icon name="chevron-forward" tone="secondary" sizePt={CHEVRON_SIZE_PT} />}
        </AppText>
      </View>
    </>
  );

  if (!titleAction) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <SpringPressable
      aria-label={titleAction.label}
      pressedScale={ROW_PRESSED_SCALE}
      className={ROW_CLASSES}
      onPress={titleAction.onPress}
    >
      {content}
    </SpringPressable>
  );
}
