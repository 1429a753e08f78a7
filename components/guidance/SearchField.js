import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSearchIndex } from '../../utils/catalog/searchIndex';
import { Icon } from '../Icon';
import { SpringPressable } from '../SpringPressable';
import { ThemedTextInput } from '../TextField';
import { CARD_CLASSES } from '../theme';

/** Maximum length of `query`, in characters. The longest catalogue name has 28. */
const MAX_QUERY_LENGTH = 60;

/** The input for `query`. It has no `autoFocus`, because night mode cannot tint the keyboard. */
export function SearchField({ query, onChange }) {
  const { t } = useTranslation('targets');
  return (
    <View className={`mx-4 mb-1 flex-row items-center pl-3.5 ${CARD_CLASSES}`}>
      <Icon name="search" tone="secondary" sizePt={18} />
      <ThemedTextInput
        aria-label={t('searchLabel')}
        placeholder={t('searchLabel')}
        className="flex-1 px-2.5"
        value={query}
        onChangeText={onChange}
        // Builds the index before the first keystroke, which could otherwise exceed one frame.
        onFocus={getSearchIndex}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {query !== '' && (
        <SpringPressable
          aria-label={t('clearSearch')}
          className="h-11 w-11 items-center justify-center"
          onPress={() => onChange('')}
        >
          <Icon name="close-circle" tone="secondary" sizePt={18} />
        </SpringPressable>
      )}
    </View>
  );
}
