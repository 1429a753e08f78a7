import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { ROW_PRESSED_SCALE } from './theme';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3';

/**
 * A row with a `title`, an optional `icon` and `subtitle`, and `children` at its end. With
 * `onPress` it is a button, which shows a chevron unless it has children.
 */
export function ListRow({ icon, title, subtitle, children, ...pressableProps }) {
  const content = (
    <>
      {icon && <Icon name={icon} tone="accent" />}
      <View className="flex-1 gap-0.5">
        <AppText>{title}</AppText>
        {subtitle && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </>
  );

  if (!pressableProps.onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <SpringPressable pressedScale={ROW_PRESSED_SCALE} className={ROW_CLASSES} {...pressableProps}>
      {content}
      {!children && <Icon name="chevron-forward" tone="secondary" sizePt={18} />}
    </SpringPressable>
  );
}
