import range from 'lodash/range';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/tokens';
import { describeError } from '@/hooks/errorMessages';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface PendingQuery {
  error: Error | null;
  refetch: () => unknown;
}

interface QueryStateProps {
  /** The queries whose data the content needs. */
  queries: PendingQuery[];
  /** The height of the content's rows, which the skeleton imitates. */
  rowHeight?: number;
}

/** Stands in for content without data: the first error with Retry, or else a skeleton. */
export function QueryState({ queries, rowHeight = 104 }: QueryStateProps) {
  const styles = useStyles();
  const { pagePadding, height } = useLayout();
  const failedQueries = queries.filter(({ error }) => error !== null);

  if (failedQueries[0]) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('errors.loadTitle')}
        message={describeError(failedQueries[0].error)}
      >
        <Button
          variant="primary"
          icon="refresh"
          label={t('actions.retry')}
          onPress={() => failedQueries.forEach(({ refetch }) => refetch())}
        />
      </EmptyState>
    );
  }
  return (
    <View
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.skeleton, { paddingHorizontal: pagePadding }]}
    >
      {range(Math.ceil(height / rowHeight)).map((index) => (
        <View key={index} style={[styles.block, { height: rowHeight }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { flex: 1, gap: spacing.md, overflow: 'hidden', paddingTop: spacing.xs },
  block: { borderRadius: radii.card, backgroundColor: colors.track },
}));
