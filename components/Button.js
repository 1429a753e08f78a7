import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

const VARIANTS = {
  primary: { classes: 'border-accent bg-accentFill', tone: 'onAccent' },
  secondary: { classes: 'border-line bg-raised', tone: 'primary' },
  danger: { classes: 'border-line bg-raised', tone: 'danger' },
  text: { classes: 'border-transparent bg-transparent', tone: 'accent' },
};

/** A labelled button. `variant` is 'primary', 'secondary', 'danger' or 'text'. */
export function Button({ label, icon, variant = 'primary', isCompact = false, ...pressableProps }) {
  const { classes, tone } = VARIANTS[variant];
  const sizeClasses = isCompact ? 'min-h-11 px-3' : 'min-h-[52px] px-4';
  return (
    <SpringPressable
      aria-label={label}
      className={`flex-row items-center justify-center gap-2 rounded-full border-hairline py-1.5 ${sizeClasses} ${classes}`}
      {...pressableProps}
    >
      {icon && <Icon name={icon} tone={tone} sizePt={isCompact ? 17 : 19} />}
      <AppText variant={isCompact ? 'label' : 'heading'} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </SpringPressable>
  );
}
