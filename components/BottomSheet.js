import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FadeInView } from './FadeInView';
import { SheetTitle } from './SheetTitle';
import { ToolbarButton } from './ToolbarButton';
import { useBackButton } from '../hooks/useBackButton';

const SHRINK_STYLE = { flexShrink: 1 };

/**
 * A non-modal panel over the sky. It shrinks to its parent's height limit and scrolls its children.
 * Its close button, Android's back button and VoiceOver's escape gesture call `onClose`.
 *
 * @param controls elements beside the close button
 * @param isEmphasized enlarges the title and colours the border
 * @param footer an element below the children that does not scroll
 * @param titleProps the props of SheetTitle
 */
export function BottomSheet({
  controls,
  footer,
  isEmphasized = false,
  closeLabel,
  onClose,
  children,
  ...titleProps
}) {
  const { t } = useTranslation();
  useBackButton(onClose);
  const borderClass = isEmphasized ? 'border-accent' : 'border-line';
  return (
    <FadeInView style={SHRINK_STYLE} onAccessibilityEscape={onClose}>
      <View className={`shrink gap-2.5 rounded-sheet border-hairline bg-sheet p-3 ${borderClass}`}>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 pl-1">
            <SheetTitle isEmphasized={isEmphasized} {...titleProps} />
          </View>
          {controls}
          <ToolbarButton icon="close" label={closeLabel ?? t('close')} onPress={onClose} />
        </View>
        <ScrollView
          className="shrink grow-0"
          contentContainerClassName="gap-2.5 px-1"
          alwaysBounceVertical={false}
          showsVerticalScrollIndicator={false}
        >
          {children}
        </ScrollView>
        {footer}
      </View>
    </FadeInView>
  );
}
