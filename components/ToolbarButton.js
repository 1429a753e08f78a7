import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { TOOLBAR_CLASSES } from './theme';

/** A round icon button. `label` is its accessible name. Passing `isOn` makes it a switch. */
export function ToolbarButton({ icon, label, isOn, isLarge = false, ...pressableProps }) {
  const sizeClasses = isLarge ? 'h-[52px] w-[52px]' : 'h-11 w-11';
  const surfaceClasses = isOn ? 'border-hairline border-accent bg-accentSoft' : TOOLBAR_CLASSES;
  return (
    <SpringPressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      pressedScale={0.9}
      className={`items-center justify-center rounded-full ${sizeClasses} ${surfaceClasses}`}
      {...pressableProps}
    >
      <Icon name={icon} tone={isOn ? 'accent' : 'primary'} sizePt={isLarge ? 24 : 21} />
    </SpringPressable>
  );
}
