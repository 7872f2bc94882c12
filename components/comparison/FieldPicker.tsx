import groupBy from 'lodash/groupBy';
import { useMemo, useState } from 'react';

import { Dialog, DialogActions } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { NoMatch, SearchInput } from '@/components/ui/SearchInput';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { radii, spacing } from '@/constants/tokens';
import { createFieldSelection } from '@/domain/comparison/selection';
import { matchesSearch } from '@/domain/text';
import type { Field, FieldSummary } from '@/domain/types';
import { formatFieldLabel, joinDetails } from '@/hooks/formatter';
import { useComparisonOptions } from '@/hooks/useComparison';
import { useFieldSummaries } from '@/hooks/useFolders';
import { useFormatter } from '@/hooks/useSettings';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';

const GROUPING_OPTIONS = (['field', 'folder'] as const).map((value) => ({
  value,
  label: t(`comparison.grouping.${value}`),
}));

/** A row checks or unchecks its `fields`: all the matching ones of a folder, or a single one. */
interface PickerEntry {
  type: 'folder' | 'field';
  field: FieldSummary;
  fields: FieldSummary[];
}

function buildEntries(allFields: FieldSummary[], searchText: string): PickerEntry[] {
  const matches = allFields.filter(
    ({ label, folderName }) =>
      matchesSearch(formatFieldLabel(label), searchText) || matchesSearch(folderName, searchText),
  );
  return Object.values(groupBy(matches, 'folderId')).flatMap((fields): PickerEntry[] => [
    ...fields.slice(0, 1).map((field) => ({ type: 'folder' as const, field, fields })),
    ...fields.map((field) => ({ type: 'field' as const, field, fields: [field] })),
  ]);
}

interface PickerRowProps {
  entry: PickerEntry;
  selectedIds: ReadonlySet<number>;
  onChange: (selectedIds: ReadonlySet<number>) => void;
}

function PickerRow({ entry: { type, field, fields }, selectedIds, onChange }: PickerRowProps) {
  const styles = useStyles();
  const { formatDateRange } = useFormatter();
  const selectedCount = fields.filter(({ id }) => selectedIds.has(id)).length;
  const isChecked = selectedCount === fields.length;
  const uncheckedIcon = selectedCount > 0 ? 'minus-box' : 'checkbox-blank-outline';
  const isFolder = type === 'folder';

  const toggleFields = () => {
    const changedIds = new Set(selectedIds);
    for (const { id } of fields) {
      if (isChecked) changedIds.delete(id);
      else changedIds.add(id);
    }
    onChange(changedIds);
  };
  return (
    <ListRow
      title={isFolder ? field.folderName : formatFieldLabel(field.label)}
      description={
        isFolder
          ? t('comparison.selectedOf', { count: selectedCount, total: fields.length })
          : joinDetails([
              t('counts.records', { count: field.recordCount }),
              formatDateRange(field.firstDate, field.lastDate),
            ])
      }
      leading={
        <Icon
          name={isChecked ? 'checkbox-marked' : uncheckedIcon}
          size={24}
          color={selectedCount > 0 ? 'primary' : 'textSecondary'}
        />
      }
      controlProps={{
        role: 'checkbox',
        'aria-checked': isChecked || (selectedCount > 0 && 'mixed'),
        style: isFolder ? styles.folder : styles.field,
        ...(isFolder && { 'aria-label': t('comparison.selectAllIn', { name: field.folderName }) }),
      }}
      onPress={toggleFields}
    />
  );
}

export function FieldPicker({
  selectedFields,
  onClose,
}: {
  selectedFields: Field[];
  onClose: () => void;
}) {
  const { options, updateOptions } = useComparisonOptions();
  const fieldsQuery = useFieldSummaries(null);
  const allFields = fieldsQuery.data;
  const [searchText, setSearchText] = useState('');
  const [grouping, setGrouping] = useState(options.grouping);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<number>>(
    new Set(selectedFields.map(({ id }) => id)),
  );
  const entries = useMemo(
    () => allFields && buildEntries(allFields, searchText),
    [allFields, searchText],
  );

  const applySelection = () => {
    updateOptions({ selection: createFieldSelection(allFields ?? [], selectedIds), grouping });
    onClose();
  };
  return (
    <Dialog
      title={t('comparison.chooseFields')}
      placement="sheet"
      hasList
      onClose={onClose}
      actions={
        <DialogActions
          cancelLabel={t('actions.clear')}
          onCancel={() => setSelectedIds(new Set())}
          confirm={{
            label: t('comparison.showFields', { count: selectedIds.size }),
            isDisabled: selectedIds.size === 0 || !allFields,
            onPress: applySelection,
          }}
        />
      }
    >
      <SegmentedControl
        label={t('comparison.grouping.label')}
        options={GROUPING_OPTIONS}
        value={grouping}
        onChange={setGrouping}
      />
      <SearchInput onChange={setSearchText} />
      {entries ? (
        <List
          data={entries}
          keyExtractor={({ type, field }) => `${type} ${field.id}`}
          getItemType={({ type }) => type}
          ListEmptyComponent={<NoMatch searchText={searchText} />}
          renderItem={({ item }) => (
            <PickerRow entry={item} selectedIds={selectedIds} onChange={setSelectedIds} />
          )}
        />
      ) : (
        <QueryState queries={[fieldsQuery]} rowHeight={52} />
      )}
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  folder: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  field: { paddingLeft: spacing.xxxl },
}));
