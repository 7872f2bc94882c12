import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { findShownVisit } from '@/domain/comparison/ranking';
import { useComparisonOptions } from '@/hooks/useComparison';
import { t } from '@/locales';
import { highlightSeries, useCursorStore } from '@/store/cursorStore';

import { useRankedDay } from './RankedDay';
import { SeriesMarker } from './SeriesMarker';
import { useOpenSeriesRecords, type ComparisonModel } from './useComparisonModel';

/** What can be done with the highlighted series. Nothing without one. */
export function HighlightActions({ model }: { model: ComparisonModel }) {
  const { updateOptions } = useComparisonOptions();
  const openSeriesRecords = useOpenSeriesRecords(model);
  const cursorDay = useRankedDay();
  const highlightedKey = useCursorStore((state) => state.highlightedKey);
  const series = model.comparison.series.find(({ key }) => key === highlightedKey);
  if (!series) return null;

  const day = findShownVisit(series, cursorDay)?.dayOffset;
  const isReference = series.key === model.referenceKey;
  return (
    <Column>
      <Row gap="sm">
        <SeriesMarker isHighlighted styleIndex={model.styleIndexes.get(series.key)} />
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {model.text.getUniqueName(series)}
        </Text>
        <IconButton
          icon="close"
          variant="plain"
          label={t('comparison.clearHighlight')}
          onPress={() => highlightSeries(null)}
        />
      </Row>
      <Row gap="sm">
        <Chip
          label={t('comparison.useAsReference')}
          isSelected={isReference}
          onPress={() => updateOptions({ referenceKey: isReference ? null : series.key })}
        />
        {day !== undefined && (
          <Chip
            label={t('comparison.openRecords')}
            onPress={() => openSeriesRecords(series, { firstDay: day, lastDay: day })}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
