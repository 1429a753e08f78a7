import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { useTargetList } from '../../hooks/guidance/useTargetList';
import { useChosenTimeMs } from '../../hooks/time/useSkyTime';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { AppText } from '../AppText';
import { StatusMessage } from '../StatusMessage';
import { SearchField } from './SearchField';
import { TargetRow } from './TargetRow';

function renderSectionHeader({ section }) {
  if (!section.title) return null;
  return (
    <AppText variant="overline" tone="secondary" role="heading" className="px-4 pb-1 pt-4">
      {section.title}
    </AppText>
  );
}

/** The filterable list of targets. A tap on a row calls `onSelect(skyObject)`. */
export function TargetList({ observer, onSelect }) {
  const { t } = useTranslation('targets');
  const { formatFullTime } = useTimeFormat();
  const chosenTimeMs = useChosenTimeMs();
  const [query, setQuery] = useState('');
  const { rows, conditions, isFiltered } = useTargetList(observer, query);

  const upTitle =
    chosenTimeMs === null
      ? t('sections.up')
      : t('sections.upAtChosenTime', { time: formatFullTime(chosenTimeMs) });
  const sections = isFiltered
    ? [{ key: 'matches', data: rows }]
    : [
        { key: 'up', title: upTitle, data: rows.filter((row) => row.position?.isUp) },
        { key: 'unknown', title: t('sections.unknown'), data: rows.filter((row) => !row.position) },
        {
          key: 'down',
          title: t('sections.down'),
          data: rows.filter((row) => row.position?.isUp === false),
        },
      ];

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={(row) => row.skyObject.id}
        renderItem={({ item }) => (
          <TargetRow row={item} conditions={conditions} onSelect={onSelect} />
        )}
        renderSectionHeader={renderSectionHeader}
        ListEmptyComponent={
          <StatusMessage icon="search" title={t('noMatchTitle')} message={t('noMatchMessage')} />
        }
        initialNumToRender={14}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
      />
    </>
  );
}
