import type { FlashListRef } from '@shopify/flash-list';
import clamp from 'lodash/clamp';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useOpenRecords } from '@/components/navigation/useOpenRecords';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/tokens';
import type { Measurement } from '@/domain/comparison/choices';
import { listRecordIds } from '@/domain/comparison/growthSeries';
import { interpolateValue } from '@/domain/comparison/interpolation';
import type { Visit } from '@/domain/comparison/types';
import type { FieldSummary } from '@/domain/types';
import { describeError } from '@/hooks/errorMessages';
import { appendUnit, formatFieldLabel, joinDetails } from '@/hooks/formatter';
import { useTimelineSeries } from '@/hooks/useComparison';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

import { TimelineGroupHeader } from './TimelineGroupHeader';

const TILE = { width: 126, photoHeight: 94, maxFontScale: 1.3 };

interface DayTileProps {
  label: string;
  visit: Visit;
  value: string | null;
}

const DayTile = memo(function DayTile({ label, visit, value }: DayTileProps) {
  const openRecords = useOpenRecords();
  const { formatShortDate, formatDate } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const recordCount = visit.observations.length;
  const title = joinDetails([label, formatDate(visit.date)]);
  return (
    <Touchable
      aria-label={joinDetails([title, value, t('counts.records', { count: recordCount })])}
      onPress={() => openRecords(title, listRecordIds([visit]))}
      style={[styles.tile, { width: TILE.width * clamp(fontScale, 1, TILE.maxFontScale) }]}
    >
      <Photo path={visit.observations[0]?.photoPath ?? ''} style={styles.photo}>
        {recordCount > 1 && (
          <Tag
            tone="overlay"
            icon="image-multiple-outline"
            label={String(recordCount)}
            style={styles.count}
          />
        )}
      </Photo>
      <Caption align="center" numberOfLines={1} maxFontSizeMultiplier={TILE.maxFontScale}>
        {formatShortDate(visit.date)}
        {value !== null && (
          <Text variant="label" maxFontSizeMultiplier={TILE.maxFontScale}>{`  ${value}`}</Text>
        )}
      </Caption>
    </Touchable>
  );
});

interface TimelineGroupProps {
  field: FieldSummary;
  measurement: Measurement | null;
  onOpenMenu: () => void;
}

/** One field's days, oldest first. */
export function TimelineGroup({ field, measurement, onOpenMenu }: TimelineGroupProps) {
  const { formatMean } = useFormatter();
  const { data: series, error, refetch, isPlaceholderData } = useTimelineSeries(field, measurement);
  const label = formatFieldLabel(series?.field?.label ?? null);
  const points = isPlaceholderData ? [] : (series?.points ?? []);
  const latestPoint = points.at(-1);
  const decimals = measurement?.decimals ?? 0;

  // A recycled group keeps its tiles mounted, hidden until its own field has been read.
  const stripRef = useRef<FlashListRef<Visit>>(null);
  useEffect(() => stripRef.current?.scrollToOffset({ offset: 0, animated: false }), [field.id]);

  return (
    <Card gap="sm" style={styles.card}>
      <TimelineGroupHeader
        field={field}
        points={points}
        latestValue={
          latestPoint &&
          appendUnit(formatMean(latestPoint.mean, decimals), measurement?.unit ?? null)
        }
        onOpenMenu={onOpenMenu}
      />
      <View
        aria-hidden={isPlaceholderData}
        style={[styles.strip, isPlaceholderData && styles.hidden]}
      >
        {error ? (
          <Notice
            tone="error"
            message={describeError(error)}
            action={{ label: t('actions.retry'), onPress: () => void refetch() }}
          />
        ) : (
          <List
            ref={stripRef}
            drawDistance={TILE.width / 2}
            horizontal
            data={series?.visits}
            contentContainerStyle={styles.stripContent}
            renderItem={({ item: visit }) => {
              const point = interpolateValue(series?.points ?? [], visit.dayOffset)?.point;
              return (
                <DayTile
                  label={label}
                  visit={visit}
                  value={point ? formatMean(point.mean, decimals) : null}
                />
              );
            }}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.lg,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  strip: { height: TILE.photoHeight + spacing.xxxl },
  hidden: { opacity: 0, pointerEvents: 'none' },
  stripContent: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  tile: { marginRight: spacing.sm, gap: spacing.xs + 2 },
  photo: { height: TILE.photoHeight },
  count: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
