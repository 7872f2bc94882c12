import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useCardSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/tokens';
import { ESTIMATE_KINDS } from '@/domain/estimates';
import type { RecordSummary } from '@/domain/types';
import { formatCoordinates, formatFieldLabel } from '@/hooks/formatter';
import { useLayout } from '@/hooks/useLayout';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

const SHORT_COORDINATE_DECIMALS = 4;

export function NoLocationTag() {
  return <Tag tone="warning" icon="map-marker-off-outline" label={t('records.noLocation')} />;
}

export const RecordRow = memo(function RecordRow({ record }: { record: RecordSummary }) {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { formatDateTime, formatEstimate } = useFormatter();
  const title = formatFieldLabel(record.fieldLabel);
  const dateTime = formatDateTime(record.capturedAt);
  const position =
    record.coordinates && formatCoordinates(record.coordinates, SHORT_COORDINATE_DECIMALS);
  const estimates = { yield: record.estimatedYield, biomass: record.estimatedBiomass };
  const badges = ESTIMATE_KINDS.flatMap((kind) => {
    const value = estimates[kind];
    return value === null
      ? []
      : t(`estimates.badge.${kind}`, { value: formatEstimate(kind, value) });
  });

  return (
    <Touchable
      aria-label={[title, dateTime, position ?? t('records.noLocation'), ...badges].join(', ')}
      onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
      style={[useCardSurface(), styles.row]}
    >
      <Photo path={record.photoPath} style={isCompact ? styles.compactPhoto : styles.photo} />
      <Column fills style={styles.details}>
        <Row wraps gap="xs">
          <Text variant="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {badges.map((badge) => (
            <Tag key={badge} label={badge} />
          ))}
        </Row>
        <Text>{dateTime}</Text>
        <Row gap="xs">
          {position === null ? (
            <NoLocationTag />
          ) : (
            <>
              <Icon name="map-marker-outline" size={15} color="textSecondary" />
              <Caption>{position}</Caption>
            </>
          )}
        </Row>
      </Column>
      {!isCompact && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm + 2,
    borderRadius: radii.row,
  },
  photo: { width: 112, height: 84 },
  compactPhoto: { width: 84, height: 84 },
  details: { gap: 2 },
  title: { flexGrow: 1, maxWidth: '100%', fontSize: 16 },
});
