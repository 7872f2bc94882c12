import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import { StyleSheet } from 'react-native';

import { GridRow } from '@/components/ui/GridRow';
import { List } from '@/components/ui/List';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Heading } from '@/components/ui/Text';
import { spacing } from '@/constants/tokens';
import { sortFolders } from '@/domain/fields';
import type { FolderSummary, RecordSummary } from '@/domain/types';
import { useContentPadding, useLayout } from '@/hooks/useLayout';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { t } from '@/locales';

import { FolderCard } from './FolderCard';
import { LastRecordCard } from './LastRecordCard';

const ORDER_OPTIONS = (['date', 'name'] as const).map((value) => ({
  value,
  label: t(`folders.order.${value}`),
}));

interface FolderGridProps {
  folders: FolderSummary[];
  lastRecord: RecordSummary | null;
  onOpenMenu: (folder: FolderSummary) => void;
}

export function FolderGrid({ folders, lastRecord, onOpenMenu }: FolderGridProps) {
  const navigation = useNavigation();
  const { isCompact, isWide } = useLayout();
  const order = useSetting('folderOrder');
  const updateSettings = useUpdateSettings();
  const columnCount = isWide ? 3 : isCompact ? 1 : 2;

  return (
    <List
      data={chunk(sortFolders(folders, order), columnCount)}
      contentContainerStyle={useContentPadding()}
      ListHeaderComponent={
        <Column gap="xl" style={styles.header}>
          {lastRecord && <LastRecordCard record={lastRecord} />}
          <Row wraps style={styles.sectionTitle}>
            <Heading>{t('folders.all')}</Heading>
            <SegmentedControl
              label={t('folders.order.label')}
              options={ORDER_OPTIONS}
              value={order}
              onChange={(folderOrder) => updateSettings({ folderOrder })}
            />
          </Row>
        </Column>
      }
      renderItem={({ item: rowFolders }) => (
        <GridRow
          gap="lg"
          items={rowFolders}
          columnCount={columnCount}
          style={styles.row}
          renderItem={(folder) => (
            <FolderCard
              folder={folder}
              onPress={() => navigation.navigate('FolderDetail', { folderId: folder.id })}
              onOpenMenu={() => onOpenMenu(folder)}
            />
          )}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  sectionTitle: { justifyContent: 'space-between' },
  row: { paddingBottom: spacing.lg },
});
