import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { GridRow } from '@/components/ui/GridRow';
import { List } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/tokens';
import { getLocalDate } from '@/domain/dates';
import type { CalendarDate, RecordSummary } from '@/domain/types';
import { useContentPadding, useLayout } from '@/hooks/useLayout';
import { useRecordPages } from '@/hooks/useRecords';
import { useFormatter } from '@/hooks/useSettings';

import { RecordRow } from './RecordRow';

type ListEntry = { key: string; date: CalendarDate } & (
  { type: 'date' } | { type: 'records'; records: RecordSummary[] }
);

/** A heading at each change of date, and under it rows of `columnCount` records. */
function buildListEntries(records: RecordSummary[], columnCount: number): ListEntry[] {
  const entries: ListEntry[] = [];
  for (const record of records) {
    const date = getLocalDate(record.capturedAt);
    if (entries.at(-1)?.date !== date)
      entries.push({ type: 'date', key: `date:${record.id}`, date });

    const last = entries.at(-1);
    if (last?.type === 'records' && last.records.length < columnCount) last.records.push(record);
    else entries.push({ type: 'records', key: record.id, date, records: [record] });
  }
  return entries;
}

interface RecordListProps {
  records: RecordSummary[];
  onEndReached?: () => void;
}

export function RecordList({ records, onEndReached }: RecordListProps) {
  const { formatRelativeDate } = useFormatter();
  const columnCount = useLayout().isCompact ? 1 : 2;
  const entries = useMemo(() => buildListEntries(records, columnCount), [records, columnCount]);

  return (
    <List
      testID="record-list"
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      contentContainerStyle={useContentPadding()}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      renderItem={({ item: entry }) =>
        entry.type === 'date' ? (
          <Text variant="overline" color="primaryText" role="heading" style={styles.date}>
            {formatRelativeDate(entry.date)}
          </Text>
        ) : (
          <GridRow
            items={entry.records}
            columnCount={columnCount}
            renderItem={(record) => <RecordRow record={record} />}
            style={styles.row}
          />
        )
      }
    />
  );
}

/** A folder's records, newest first, read a page at a time. */
export function FolderRecordList({
  folderId,
  fieldId,
}: {
  folderId: string;
  fieldId: number | null;
}) {
  const pagesQuery = useRecordPages(folderId, fieldId);
  const pages = pagesQuery.data?.pages;
  const records = useMemo(() => pages?.flatMap((page) => page.records), [pages]);

  if (!records || pagesQuery.isError) return <QueryState queries={[pagesQuery]} />;
  return (
    <RecordList
      records={records}
      onEndReached={() => {
        if (pagesQuery.hasNextPage) void pagesQuery.fetchNextPage({ cancelRefetch: false });
      }}
    />
  );
}

const styles = StyleSheet.create({
  date: { paddingVertical: spacing.md },
  row: { paddingBottom: spacing.md },
});
