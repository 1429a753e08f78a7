import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import NOTICES from '../assets/licenses.json';
import { AppText } from '../components/AppText';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';

function RowSeparator() {
  return <View className="mx-4 border-t-hairline border-line" />;
}

/** A virtualized list of the notices in assets/licenses.json. A row opens the License route. */
export function LicensesScreen({ navigation }) {
  const { t } = useTranslation('help');
  return (
    <Screen title={t('licenses.title')}>
      <FlatList
        data={NOTICES}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, license } }) => (
          <ListRow
            title={name}
            subtitle={license}
            onPress={() => navigation.navigate('License', { name })}
          />
        )}
        ListHeaderComponent={
          <AppText variant="caption" tone="secondary" className="px-4 py-2">
            {t('licenses.introduction')}
          </AppText>
        }
        ItemSeparatorComponent={RowSeparator}
        initialNumToRender={14}
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}
