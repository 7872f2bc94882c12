import sumBy from 'lodash/sumBy';
import { useState } from 'react';

import { CreateFolderDialog, FolderMenu } from '@/components/folders/FolderDialogs';
import { FolderGrid } from '@/components/folders/FolderGrid';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { FolderSummary } from '@/domain/types';
import { joinDetails } from '@/hooks/formatter';
import { useFolderSummaries } from '@/hooks/useFolders';
import { useLayout } from '@/hooks/useLayout';
import { useLastRecord } from '@/hooks/useRecords';
import { t } from '@/locales';

function describeFolders(folders: FolderSummary[]): string {
  if (folders.length === 0) return t('appName');
  return joinDetails([
    t('counts.folders', { count: folders.length }),
    t('counts.records', { count: sumBy(folders, 'recordCount') }),
  ]);
}

export function FoldersScreen() {
  const { isCompact } = useLayout();
  const foldersQuery = useFolderSummaries();
  const lastRecordQuery = useLastRecord();
  const [isCreating, setIsCreating] = useState(false);
  const [menuFolder, setMenuFolder] = useState<FolderSummary | null>(null);
  const folders = foldersQuery.data;
  const lastRecord = lastRecordQuery.data;
  const createButtonProps = { icon: 'plus', onPress: () => setIsCreating(true) } as const;

  return (
    <Screen
      isTab
      title={t('folders.title')}
      subtitle={folders && describeFolders(folders)}
      actions={
        folders?.length !== 0 && (
          <Button {...createButtonProps} label={t('folders.new')} isIconOnly={isCompact} />
        )
      }
    >
      {!folders || lastRecord === undefined ? (
        <QueryState queries={[foldersQuery, lastRecordQuery]} rowHeight={180} />
      ) : folders.length === 0 ? (
        <EmptyState
          icon="sprout"
          title={t('folders.emptyTitle')}
          message={t('folders.emptyMessage')}
        >
          <Button {...createButtonProps} variant="primary" label={t('folders.create')} />
        </EmptyState>
      ) : (
        <FolderGrid folders={folders} lastRecord={lastRecord} onOpenMenu={setMenuFolder} />
      )}
      {isCreating && <CreateFolderDialog onClose={() => setIsCreating(false)} />}
      {menuFolder && <FolderMenu folder={menuFolder} onClose={() => setMenuFolder(null)} />}
    </Screen>
  );
}
