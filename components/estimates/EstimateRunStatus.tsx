import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { EstimateState } from '@/domain/estimates';
import { t } from '@/locales';

interface EstimateRunStatusProps {
  run: NonNullable<EstimateState['run']>;
  isBlocked: boolean;
  onRetry: () => void;
  onDismiss: () => void;
}

export function EstimateRunStatus({ run, isBlocked, onRetry, onDismiss }: EstimateRunStatusProps) {
  if (run.status === 'pending') {
    return (
      <ListRow
        leading={<ActivityIndicator size={26} aria-label={t('estimates.pending')} />}
        title={t('estimates.pending')}
        description={t('estimates.pendingHint')}
      />
    );
  }
  return (
    <>
      <Row wraps gap="sm">
        <Text variant="strong" color="error" role="alert" aria-live="polite">
          {t('estimates.failed')}
        </Text>
        <Tag tone="error" label={run.errorCode} />
      </Row>
      <Text color="textSecondary">{t(`estimates.errors.${run.errorCode}`)}</Text>
      <Row>
        <Button label={t('actions.dismiss')} onPress={onDismiss} style={styles.action} />
        <Button
          variant="primary"
          icon="refresh"
          label={t('actions.retry')}
          isDisabled={isBlocked}
          onPress={onRetry}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
