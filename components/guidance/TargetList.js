import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, SectionList, View } from 'react-native';

import { useTargetList } from '../../hooks/guidance/useTargetList';
import { useChosenTimeMs } from '../../hooks/time/useSkyTime';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { isMeteorQuery, isSunQuery } from '../../utils/catalog/targetSearch';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { StatusMessage } from '../StatusMessage';
import { SearchField } from './SearchField';
import { TargetRow } from './TargetRow';

const LIST_PROPS = {
  keyExtractor: (row) => row.skyObject.id,
  initialNumToRender: 14,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  showsVerticalScrollIndicator: false,
};

function SectionHeader({ section }) {
  const { t } = useTranslation('targets');
  const { formatFullTime } = useTimeFormat();
  const chosenTimeMs = useChosenTimeMs();
  const isEasySection = section.key === 'easy';
  const title =
    isEasySection && chosenTimeMs !== null
      ? t('sections.easyAtChosenTime', { time: formatFullTime(chosenTimeMs) })
      : t(`sections.${section.key}`);
  return (
    <View className="gap-2 px-4 pb-1 pt-4">
      <AppText variant="overline" tone={isEasySection ? 'accent' : 'secondary'} role="heading">
        {title}
      </AppText>
      {isEasySection && section.data.length === 0 && (
        <AppText tone="secondary">{t('nothingEasy')}</AppText>
      )}
    </View>
  );
}

function TargetSections({ rowsBySection, renderItem }) {
  return (
    <SectionList
      {...LIST_PROPS}
      sections={Object.entries(rowsBySection).map(([key, data]) => ({ key, data }))}
      renderItem={renderItem}
      renderSectionHeader={({ section }) => <SectionHeader section={section} />}
      stickySectionHeadersEnabled={false}
    />
  );
}

function SearchNotice({ query, hasResults }) {
  const { t } = useTranslation('targets');
  if (isSunQuery(query)) {
    return (
      <View className="px-4 py-2">
        <Banner icon="sunny" message={t('sunNotOffered')} />
      </View>
    );
  }
  if (isMeteorQuery(query)) {
    return (
      <StatusMessage
        icon="sparkles-outline"
        title={t('meteorTitle')}
        message={t('meteorMessage')}
      />
    );
  }
  if (hasResults) return null;
  return <StatusMessage icon="search" title={t('noMatchTitle')} message={t('noMatchMessage')} />;
}

function SearchResults({ query, rows, renderItem }) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      {...LIST_PROPS}
      ref={listRef}
      data={rows}
      renderItem={renderItem}
      ListHeaderComponent={<SearchNotice query={query} hasResults={rows.length > 0} />}
    />
  );
}

/** The searchable list of targets. A tap on a row calls `onSelect(skyObject)`. */
export function TargetList({ observer, onSelect }) {
  const [query, setQuery] = useState('');
  const { rowsBySection, matchingRows, conditions } = useTargetList(observer, query);
  const renderItem = ({ item }) => (
    <TargetRow row={item} conditions={conditions} onSelect={onSelect} />
  );
  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      {matchingRows ? (
        <SearchResults query={query} rows={matchingRows} renderItem={renderItem} />
      ) : (
        <TargetSections rowsBySection={rowsBySection} renderItem={renderItem} />
      )}
    </>
  );
}
