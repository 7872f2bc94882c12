import { StyleSheet } from 'react-native';

import { useCardSurface } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/tokens';
import type { GrowthSeries, Visit } from '@/domain/comparison/types';
import { t } from '@/locales';

import { SeriesMarker } from './SeriesMarker';
import { useOpenSeriesRecords, type ComparisonModel } from './useComparisonModel';

interface NearestPhotoProps {
  model: ComparisonModel;
  series: GrowthSeries;
  visit: Visit;
  /** A card with the series' name, or else a thumbnail for a row that has the name. */
  cardWidth?: number;
}

/** The photo of a series' visit nearest to the cursor, with its real day. It opens the records. */
export function NearestPhoto({ model, series, visit, cardWidth }: NearestPhotoProps) {
  const cardSurface = useCardSurface();
  const openSeriesRecords = useOpenSeriesRecords(model);
  const name = model.text.getUniqueName(series);
  const day = model.text.formatShortDay(visit.dayOffset);
  const photoPath = visit.observations[0]?.photoPath;
  if (photoPath === undefined) return null;

  return (
    <Touchable
      aria-label={t('comparison.photoOf', { name, day })}
      onPress={() =>
        openSeriesRecords(series, { firstDay: visit.dayOffset, lastDay: visit.dayOffset })
      }
      style={
        cardWidth === undefined
          ? styles.thumbnail
          : [cardSurface, styles.card, { width: cardWidth }]
      }
    >
      <Photo
        path={photoPath}
        style={cardWidth === undefined ? styles.thumbnailPhoto : styles.cardPhoto}
      >
        {cardWidth !== undefined && <Tag tone="overlay" label={day} style={styles.day} />}
      </Photo>
      {cardWidth === undefined ? (
        <Caption variant="small" align="center" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {day}
        </Caption>
      ) : (
        <Row gap="sm" style={styles.caption}>
          <SeriesMarker styleIndex={model.styleIndexes.get(series.key)} />
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { minWidth: 60, gap: 2 },
  thumbnailPhoto: { height: 48 },
  card: { gap: spacing.sm, padding: spacing.sm, borderRadius: radii.row },
  cardPhoto: { height: 112 },
  caption: { paddingHorizontal: spacing.xs },
  name: { flex: 1 },
  day: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
});
