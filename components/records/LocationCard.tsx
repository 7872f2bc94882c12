import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Caption, Text } from '@/components/ui/Text';
import { spacing } from '@/constants/tokens';
import { COORDINATE_DECIMALS, isAccuracyPoor } from '@/domain/geography';
import type { CropRecord } from '@/domain/types';
import { formatCoordinates } from '@/hooks/formatter';
import { useFieldSummaries } from '@/hooks/useFolders';
import { useLayout } from '@/hooks/useLayout';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

import { MapSketch } from './MapSketch';
import { NoLocationTag } from './RecordRow';

export function AccuracyTag({ accuracyM }: { accuracyM: number }) {
  const distance = useFormatter().formatDistance(accuracyM);
  return isAccuracyPoor(accuracyM) ? (
    <Tag tone="warning" icon="alert-outline" label={t('records.poorAccuracy', { distance })} />
  ) : (
    <Tag icon="crosshairs-gps" label={t('records.accuracy', { distance })} />
  );
}

export function LocationCard({ record }: { record: CropRecord }) {
  const { isCompact } = useLayout();
  const fields = useFieldSummaries(record.folderId).data ?? [];
  const neighbors = fields.flatMap(({ label, coordinates }) =>
    label !== record.fieldLabel && coordinates ? coordinates : [],
  );
  const { location, photo } = record;

  return (
    <Card gap="sm" style={[styles.card, !isCompact && styles.horizontal]}>
      {location && (
        <MapSketch location={location} neighbors={neighbors} style={!isCompact && styles.half} />
      )}
      <Column gap="xs" style={[styles.text, !isCompact && styles.half]}>
        <Text variant="overline" color="primaryText">
          {t('records.location')}
        </Text>
        {location && (
          <Text variant="heading" selectable>
            {formatCoordinates(location, COORDINATE_DECIMALS)}
          </Text>
        )}
        <Row wraps gap="sm">
          {!location && <NoLocationTag />}
          {location?.accuracyM != null && <AccuracyTag accuracyM={location.accuracyM} />}
          {photo.tiltDeg !== null && (
            <Tag
              tone="neutral"
              icon="spirit-level"
              label={t('records.tilt', { degrees: photo.tiltDeg })}
            />
          )}
        </Row>
        {!location && <Caption>{t('records.noLocationMessage')}</Caption>}
        {location && neighbors.length > 0 && <Caption>{t('records.mapLegend')}</Caption>}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  text: { padding: spacing.sm },
});
