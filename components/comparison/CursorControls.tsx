import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/tokens';
import { findAdjacentDays } from '@/domain/comparison/cursor';
import { useComparisonOptions } from '@/hooks/useComparison';
import { t } from '@/locales';
import { moveCursor } from '@/store/cursorStore';

import { useRankedDay } from './RankedDay';
import type { ComparisonModel } from './useComparisonModel';

function ReferencePicker({
  model: { comparison, referenceKey, text },
}: {
  model: ComparisonModel;
}) {
  const { updateOptions } = useComparisonOptions();
  const [isOpen, setIsOpen] = useState(false);
  const reference = comparison.series.find(({ key }) => key === referenceKey);
  const label = reference
    ? t('comparison.referenceIs', { name: text.getUniqueName(reference) })
    : t('comparison.chooseReference');
  if (comparison.series.length < 2) return null;

  return (
    <>
      <Touchable
        aria-label={label}
        hitSlop={spacing.md}
        onPress={() => setIsOpen(true)}
        style={styles.reference}
      >
        <Text variant="label" color="primaryText" numberOfLines={1}>
          {label}
        </Text>
        <Icon name="chevron-down" size={18} color="primaryText" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('comparison.reference')}
          options={[
            { value: null, label: t('states.none') },
            ...comparison.series.map((series) => ({
              value: series.key,
              label: text.getName(series),
              description: text.getOrigin(series),
            })),
          ]}
          value={reference?.key ?? null}
          onChange={(key) => updateOptions({ referenceKey: key })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function StepButton({ direction, day }: { direction: 'previous' | 'next'; day: number | null }) {
  return (
    <IconButton
      icon={direction === 'previous' ? 'chevron-left' : 'chevron-right'}
      label={t(`comparison.${direction}Day`)}
      isDisabled={day === null}
      onPress={() => day !== null && moveCursor(day)}
    />
  );
}

/** The cursor's day, the buttons that step it, and the choice of the reference series. */
export function CursorControls({ model }: { model: ComparisonModel }) {
  const day = useRankedDay();
  const adjacentDays = day === null ? null : findAdjacentDays(model.comparison.pointDays, day);
  return (
    <Row gap="sm">
      {adjacentDays && <StepButton direction="previous" day={adjacentDays.previousDay} />}
      <Column fills>
        <Heading align="center" aria-live="polite">
          {day === null ? t('comparison.measuredOnce') : model.text.formatDay(day)}
        </Heading>
        <ReferencePicker model={model} />
      </Column>
      {adjacentDays && <StepButton direction="next" day={adjacentDays.nextDay} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  reference: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: spacing.xxl,
  },
});
