import { useState } from 'react';

import { useOpenRecords } from '@/components/navigation/useOpenRecords';
import { Chip } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DateInput } from '@/components/ui/DateInput';
import { Dialog } from '@/components/ui/Dialog';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import type { Comparison } from '@/domain/comparison/comparison';
import type { DataIssue } from '@/domain/comparison/dataIssues';
import { formatFieldLabel, joinDetails } from '@/hooks/formatter';
import { useSetOriginDate } from '@/hooks/useComparison';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

import { toInlineName } from './comparisonText';

const MAX_PLAIN_ISSUE_COUNT = 6;

export function describeIssue({ kind }: DataIssue, { alignment }: Comparison): string {
  return t(`comparison.notices.${kind}`, {
    name: alignment.kind === 'dateItem' ? toInlineName(alignment.name) : '',
  });
}

interface OriginDateDialogProps {
  issue: DataIssue;
  item: { id: string; name: string };
  onCancel: () => void;
  onDone: () => void;
}

function OriginDateDialog({ issue, item, onCancel, onDone }: OriginDateDialogProps) {
  const setOriginDate = useSetOriginDate();
  const [date, setDate] = useState(issue.originDate ?? '');
  const count = issue.recordIds.length;
  return (
    <ConfirmDialog
      title={t('comparison.notices.fixTitle', { name: toInlineName(item.name) })}
      message={t('comparison.notices.fixMessage', {
        count,
        field: formatFieldLabel(issue.field.label),
      })}
      confirmLabel={t('comparison.notices.fixAction', { count })}
      isConfirmDisabled={date === ''}
      onConfirm={() =>
        setOriginDate({ recordIds: issue.recordIds, itemId: item.id, date }).then(onDone)
      }
      onCancel={onCancel}
    >
      <DateInput label={item.name} value={date} onChange={setDate} />
    </ConfirmDialog>
  );
}

interface DataIssueSheetProps {
  issues: DataIssue[];
  comparison: Comparison;
  onClose: () => void;
}

export function DataIssueSheet({ issues, comparison, onClose }: DataIssueSheetProps) {
  const { formatDate } = useFormatter();
  const openRecords = useOpenRecords();
  const [fixedIssue, setFixedIssue] = useState<DataIssue | null>(null);
  const { alignment } = comparison;
  const hasList = issues.length > MAX_PLAIN_ISSUE_COUNT;

  const renderIssue = (issue: DataIssue) => {
    const label = formatFieldLabel(issue.field.label);
    const title =
      issue.kind === 'severalOrigins' && issue.originDate
        ? `${label} (${formatDate(issue.originDate)})`
        : label;
    const actionLabel = t(
      issue.kind === 'noValues' ? 'comparison.openRecords' : 'comparison.notices.setDate',
    );
    const resolveIssue = () => {
      if (issue.kind !== 'noValues') {
        setFixedIssue(issue);
        return;
      }
      onClose();
      openRecords(label, issue.recordIds);
    };
    const recordCount = t('counts.records', { count: issue.recordIds.length });
    return (
      <ListRow
        title={title}
        description={joinDetails([
          describeIssue(issue, comparison),
          issue.field.folderName,
          recordCount,
        ])}
        trailing={
          <Chip
            label={actionLabel}
            accessibilityLabel={`${actionLabel}, ${title}`}
            onPress={resolveIssue}
          />
        }
      />
    );
  };

  if (fixedIssue && alignment.kind === 'dateItem') {
    return (
      <OriginDateDialog
        issue={fixedIssue}
        item={alignment}
        onCancel={() => setFixedIssue(null)}
        onDone={onClose}
      />
    );
  }
  return (
    <Dialog
      title={t('comparison.notices.attentionTitle')}
      subtitle={
        issues.some(({ kind }) => kind === 'severalOrigins')
          ? t('comparison.notices.severalOriginsHint')
          : undefined
      }
      placement="sheet"
      hasList={hasList}
      onClose={onClose}
    >
      {hasList ? (
        <List data={issues} renderItem={({ item }) => renderIssue(item)} />
      ) : (
        issues.map((issue, index) => <Column key={index}>{renderIssue(issue)}</Column>)
      )}
    </Dialog>
  );
}
