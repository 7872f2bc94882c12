import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { spacing } from '@/constants/tokens';
import type { SeriesPoint } from '@/domain/comparison/types';
import type { FieldSummary } from '@/domain/types';
import { formatFieldLabel, joinDetails } from '@/hooks/formatter';
import { useLayout } from '@/hooks/useLayout';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

import { Sparkline } from './Sparkline';

interface TimelineGroupHeaderProps {
  field: FieldSummary;
  points: SeriesPoint[];
  latestValue: string | undefined;
  onOpenMenu: () => void;
}

/** On a phone, the caption and the latest value take a second row. */
export function TimelineGroupHeader({
  field,
  points,
  latestValue,
  onOpenMenu,
}: TimelineGroupHeaderProps) {
  const { isCompact } = useLayout();
  const { formatDateRange } = useFormatter();
  const label = formatFieldLabel(field.label);
  const caption = (
    <Caption>
      {joinDetails([
        t('counts.records', { count: field.recordCount }),
        formatDateRange(field.firstDate, field.lastDate),
      ])}
    </Caption>
  );
  const value = latestValue !== undefined && <Text variant="strong">{latestValue}</Text>;

  return (
    <Column style={styles.header}>
      <Row gap="sm">
        <Column fills>
          <Heading numberOfLines={2}>{label}</Heading>
          {!isCompact && caption}
        </Column>
        {!isCompact && value}
        <Sparkline points={points} width={isCompact ? 84 : 120} />
        <IconButton
          icon="dots-vertical"
          variant="plain"
          label={t('actions.moreFor', { name: label })}
          onPress={onOpenMenu}
        />
      </Row>
      {isCompact && (
        <Row wraps gap="xs" style={styles.secondRow}>
          {caption}
          {value}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  secondRow: { justifyContent: 'space-between', paddingRight: spacing.md },
});
