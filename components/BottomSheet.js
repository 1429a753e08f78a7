import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { ToolbarButton } from './ToolbarButton';
import { useBackButton } from '../hooks/useBackButton';

const SHRINK_STYLE = { flexShrink: 1 };

/** A longer title would wrap on a 320 pt screen, so it is set one size smaller. */
const MAX_FULL_SIZE_TITLE_LENGTH = 14;

function selectTitleVariant(title, isEmphasized) {
  const [fullSize, smaller] = isEmphasized ? ['display', 'title'] : ['title', 'heading'];
  return title.length <= MAX_FULL_SIZE_TITLE_LENGTH ? fullSize : smaller;
}

/**
 * A non-modal panel over the sky. It shrinks to its parent's height limit and scrolls its children.
 * Its close button, Android's back button and VoiceOver's escape gesture call `onClose`.
 *
 * @param overline small text above the title
 * @param controls elements beside the close button
 * @param isEmphasized enlarges the title and colours the border
 * @param footer an element below the children that does not scroll
 */
export function BottomSheet({
  overline,
  title,
  controls,
  footer,
  isEmphasized = false,
  closeLabel,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  useBackButton(onClose);
  const borderClass = isEmphasized ? 'border-accent' : 'border-line';
  return (
    <FadeInView style={SHRINK_STYLE} onAccessibilityEscape={onClose}>
      <View className={`shrink gap-2.5 rounded-sheet border-hairline bg-sheet p-3 ${borderClass}`}>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 pl-1">
            {overline && (
              <AppText variant="overline" tone="accent">
                {overline}
              </AppText>
            )}
            <AppText
              variant={selectTitleVariant(title, isEmphasized)}
              role="heading"
              numberOfLines={2}
            >
              {title}
            </AppText>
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
