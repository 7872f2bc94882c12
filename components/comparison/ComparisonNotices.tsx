import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Comparison } from '@/domain/comparison/comparison';
import { listDataIssues, type DataIssue } from '@/domain/comparison/dataIssues';
import { formatFieldLabel, joinDetails } from '@/hooks/formatter';
import { useComparisonOptions } from '@/hooks/useComparison';
import { t } from '@/locales';

import { DataIssueSheet, describeIssue } from './DataIssueSheet';

/** "No sowing date: F1 · No values: 3 fields" */
function summarizeIssues(issues: DataIssue[], comparison: Comparison): string {
  const issuesByDescription = groupBy(issues, (issue) => describeIssue(issue, comparison));
  return joinDetails(
    Object.entries(issuesByDescription).map(([description, group]) => {
      const fields = uniq(group.map(({ field }) => field));
      const subject =
        fields.length === 1 && fields[0]
          ? formatFieldLabel(fields[0].label)
          : t('counts.fields', { count: fields.length });
      return `${description}: ${subject}`;
    }),
  );
}

interface ComparisonNoticesProps {
  comparison: Comparison;
  onChooseFields: () => void;
}

export function ComparisonNotices({ comparison, onChooseFields }: ComparisonNoticesProps) {
  const { options, updateOptions } = useComparisonOptions();
  const issues = useMemo(() => listDataIssues(comparison), [comparison]);
  const [isReviewing, setIsReviewing] = useState(false);

  const forgetDeletedChoices = () =>
    updateOptions({
      selection: comparison.selection,
      measurementId:
        options.measurementId === comparison.measurement?.id ? options.measurementId : null,
      alignmentId: options.alignmentId === comparison.alignment.id ? options.alignmentId : null,
    });

  return (
    <>
      {comparison.hasDeletedChoice && (
        <Notice
          message={t('comparison.notices.deletedChoice')}
          action={{ label: t('actions.dismiss'), onPress: forgetDeletedChoices }}
        />
      )}
      {issues.length > 0 && (
        <Notice
          tone="warning"
          message={summarizeIssues(issues, comparison)}
          action={{ label: t('comparison.notices.review'), onPress: () => setIsReviewing(true) }}
        />
      )}
      {comparison.fields.length === 1 && issues.length === 0 && (
        <Notice
          message={t('comparison.notices.oneField')}
          action={{ label: t('comparison.notices.addFields'), onPress: onChooseFields }}
        />
      )}
      {isReviewing && (
        <DataIssueSheet
          issues={issues}
          comparison={comparison}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </>
  );
}
