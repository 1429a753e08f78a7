import { Text, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { ROW_PRESSED_SCALE } from './theme';
import { useLayoutSize } from '../hooks/useLayoutSize';

const ROW_CLASSES = 'min-h-11 flex-row items-center gap-2.5';
const CHEVRON_SIZE_PT = 14;

/** Mean character width of each text variant, largest first. */
const CHARACTER_WIDTHS_PT = { display: 15.5, title: 11.5 };

/** Returns the largest text variant in which `title` fits one line of `widthPt`. */
function selectVariant(title, widthPt, isEmphasized) {
  const variants = isEmphasized ? ['display', 'title'] : ['title'];
  const fits = (variant) => title.length * CHARACTER_WIDTHS_PT[variant] <= widthPt;
  return variants.find(fits) ?? 'heading';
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
        <AppText variant={selectVariant(title, widthPt, isEmphasized)} numberOfLines={2}>
          <Text role="heading">{title}</Text>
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
