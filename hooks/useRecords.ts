import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { getFieldHistory, type FieldHistoryRequest } from '@/db/fieldHistoryQueries';
import {
  countRecords,
  findLastRecord,
  listRecordsByFolder,
  listRecordsByIds,
  type RecordCursor,
} from '@/db/recordListQueries';
import { findRecord } from '@/db/recordRepository';
import { getLocalDate } from '@/domain/dates';
import { t } from '@/locales';
import { deleteRecordAndPhoto, discardDraft } from '@/services/recordLifecycle';

import { useRead, useWrite } from './useDatabase';
import { useRuntime } from './useRuntime';
import { useFormatter } from './useSettings';

export function useRecord(recordId: string, options?: { isEnabled: boolean }) {
  return useRead(['record', recordId], (database) => findRecord(database, recordId), options);
}

export function useLastRecord() {
  return useRead(['lastRecord'], findLastRecord);
}

export function useRecordCount(folderId: string) {
  return useRead(['recordCount', folderId], (database) => countRecords(database, folderId));
}

export function useRecordsByIds(recordIds: string[]) {
  return useRead(['recordsByIds', recordIds], (database) => listRecordsByIds(database, recordIds));
}

export function useRecordPages(folderId: string, fieldId: number | null) {
  const { database } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['recordPages', folderId, fieldId],
    queryFn: ({ pageParam }) => listRecordsByFolder(database, { folderId, fieldId }, pageParam),
    initialPageParam: null as RecordCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: useIsFocused(),
    // An outdated list reloads every page that it holds, so a closed one keeps none.
    gcTime: 0,
  });
}

/** Null for a blank label, which names no field, and while the history is being read. */
export function useFieldHistory(request: FieldHistoryRequest) {
  const { data, isStale } = useRead(
    ['fieldHistory', request],
    (database) => getFieldHistory(database, request),
    { isEnabled: request.fieldLabel.trim() !== '' },
  );
  return data && !isStale ? data : null;
}

/** "N120 · sample 7 today", or null without a label. */
export function useSampleCaption(request: FieldHistoryRequest): string | null {
  const { getToday, formatShortDate } = useFormatter();
  const history = useFieldHistory(request);
  const label = request.fieldLabel.trim();
  if (!history) return label || null;

  const date = getLocalDate(request.capturedAt);
  return t(date === getToday() ? 'records.sampleToday' : 'records.sampleOnDate', {
    label,
    number: history.sampleNumber,
    date: formatShortDate(date),
  });
}

export function useDeleteRecord() {
  return useWrite(deleteRecordAndPhoto);
}

export function useDiscardDraft() {
  return useWrite(discardDraft);
}
