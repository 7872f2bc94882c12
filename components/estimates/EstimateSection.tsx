import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { EstimateKind } from '@/domain/estimates';
import type { CropRecord } from '@/domain/types';
import { describeError } from '@/hooks/errorMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useEstimateActions, useEstimateState } from '@/hooks/useEstimates';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

import { EstimateResultCard } from './EstimateResultCard';
import { EstimateRunStatus } from './EstimateRunStatus';

const KIND_ICONS = { yield: 'barley', biomass: 'grass' } as const;

interface EstimateSectionProps {
  record: CropRecord;
  kind: EstimateKind;
  isBlocked: boolean;
}

/** One kind of estimate: its result, its current run, or the button that starts one. */
export function EstimateSection({ record, kind, isBlocked }: EstimateSectionProps) {
  const { formatEstimate } = useFormatter();
  const { data: state, error, refetch } = useEstimateState(record.id, kind);
  const { runEstimate, dismissFailure } = useEstimateActions(record, kind);
  const estimation = useAsyncAction(runEstimate);
  const [isConfirming, setIsConfirming] = useState(false);
  const { result, run } = state ?? {};
  const startAction = { isDisabled: isBlocked || !state, onPress: () => setIsConfirming(true) };

  return (
    <>
      {result && (
        <EstimateResultCard
          kind={kind}
          result={result}
          tiltDeg={record.photo.tiltDeg}
          repeatAction={run ? null : startAction}
        />
      )}
      {(run ?? !result) && (
        <Card>
          <Text variant="overline" color="primaryText" role="heading">
            {t(`estimates.title.${kind}`)}
          </Text>
          {run ? (
            <EstimateRunStatus
              run={run}
              isBlocked={isBlocked}
              onRetry={estimation.run}
              onDismiss={dismissFailure}
            />
          ) : (
            <Button
              icon={KIND_ICONS[kind]}
              label={t(`estimates.action.${kind}`)}
              {...startAction}
            />
          )}
          {error && (
            <Notice
              tone="error"
              message={describeError(error)}
              action={{ label: t('actions.retry'), onPress: () => void refetch() }}
            />
          )}
        </Card>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('estimates.confirmTitle')}
          message={t('estimates.confirmMessage')}
          confirmLabel={t(result ? 'estimates.replaceAction' : 'estimates.confirmAction')}
          isConfirmDisabled={isBlocked}
          onConfirm={() => {
            setIsConfirming(false);
            estimation.run();
          }}
          onCancel={() => setIsConfirming(false)}
        >
          {result && (
            <Notice
              tone="warning"
              message={t('estimates.replaceMessage', { value: formatEstimate(kind, result.value) })}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
