import { View } from 'react-native';

import type { PhotoPane } from '@/components/navigation/routes';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { Caption } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/tokens';
import { interpolateValue } from '@/domain/comparison/interpolation';
import type { GrowthSeries, Visit } from '@/domain/comparison/types';
import { joinDetails } from '@/hooks/formatter';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';

import type { ComparisonModel } from './useComparisonModel';

export function createPhotoPane(
  { text }: ComparisonModel,
  series: GrowthSeries,
  visits: Visit[],
): PhotoPane {
  return {
    title: joinDetails([text.getName(series), series.folderName]),
    photos: visits.flatMap(({ dayOffset, observations }) =>
      observations.map(({ recordId, photoPath, value }) => ({
        recordId,
        path: photoPath,
        caption: joinDetails([
          text.formatDay(dayOffset),
          value !== null && text.formatReading({ value, isInterpolated: false }, 'value'),
        ]),
      })),
    ),
  };
}

interface PhotoCellProps {
  model: ComparisonModel;
  series: GrowthSeries;
  visits: Visit[];
  isSelected: boolean;
  onPress: () => void;
}

/** The first photo of `visits` with its day and that day's mean, or a gap. */
export function PhotoCell({
  model: { text },
  series,
  visits,
  isSelected,
  onPress,
}: PhotoCellProps) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const cellStyle = { aspectRatio: isCompact ? 1.15 : 1.3 };
  const [visit] = visits;
  const [firstObservation, ...otherObservations] = visits.flatMap(
    ({ observations }) => observations,
  );
  if (!visit || !firstObservation) {
    return (
      <View style={[cellStyle, styles.gap]}>
        <Caption>{t('comparison.noVisit')}</Caption>
      </View>
    );
  }

  const point = interpolateValue(series.points, visit.dayOffset)?.point;
  const day = text.formatShortDay(visit.dayOffset);
  const value = point && text.formatValue(point.mean);
  const caption = joinDetails([day, value]);
  const photoCount = t('counts.photos', { count: otherObservations.length + 1 });
  return (
    <Touchable
      aria-label={joinDetails([
        t('comparison.photoOf', { name: text.getName(series), day }),
        value,
        photoCount,
      ])}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.touchable}
    >
      <Photo path={firstObservation.photoPath} style={cellStyle}>
        {otherObservations.length > 0 && (
          <Tag tone="overlay" label={`+${otherObservations.length}`} style={styles.count} />
        )}
        {!isCompact && <Tag tone="overlay" label={caption} style={styles.caption} />}
        {isSelected && (
          <View style={styles.selection}>
            <Icon name="check-circle" size={30} color="accent" />
          </View>
        )}
      </Photo>
      {isCompact && (
        <Caption variant="small" align="center">
          {caption}
        </Caption>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchable: { gap: spacing.xs },
  gap: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    backgroundColor: colors.surfaceMuted,
  },
  count: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  caption: { position: 'absolute', left: spacing.xs, bottom: spacing.xs, maxWidth: '95%' },
  selection: {
    position: 'absolute',
    inset: 0,
    padding: spacing.xs,
    borderRadius: radii.photo,
    borderWidth: 4,
    borderColor: colors.accent,
  },
}));
