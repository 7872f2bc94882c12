import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing, type ColorName } from '@/constants/tokens';
import type { RankingEntry } from '@/domain/comparison/ranking';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';
import { highlightSeries, useCursorStore } from '@/store/cursorStore';

import { describeRankingEntry } from './rankingText';
import { SeriesMarker } from './SeriesMarker';
import type { ComparisonModel } from './useComparisonModel';

export function getDifferenceColor({ difference }: RankingEntry): ColorName {
  if (!difference) return 'textSecondary';
  return difference.absolute < 0 ? 'warning' : 'primaryText';
}

interface RankingRowProps {
  model: ComparisonModel;
  entry: RankingEntry;
  rank: number;
  onHighlight?: () => void;
}

export function RankingRow({ model, entry, rank, onHighlight }: RankingRowProps) {
  const styles = useStyles();
  const { series } = entry;
  const isHighlighted = useCursorStore((state) => state.highlightedKey === series.key);
  const name = model.text.getName(series);
  const origin = model.text.getOrigin(series);
  const { value, note, basis } = describeRankingEntry(entry, model);
  const spokenParts = [
    entry.reading && t('comparison.rankLabel', { rank }),
    name,
    origin,
    value,
    note,
    basis,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ').replace('≈', t('comparison.about'))}
      aria-selected={isHighlighted}
      onPress={() => {
        highlightSeries(isHighlighted ? null : series.key);
        if (!isHighlighted) onHighlight?.();
      }}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <SeriesMarker isHighlighted={isHighlighted} styleIndex={model.styleIndexes.get(series.key)} />
      <Column fills>
        <Row gap="sm" alignsTop style={styles.spread}>
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          <Text
            variant="strong"
            color={entry.reading ? 'text' : 'textSecondary'}
            align="right"
            style={styles.figure}
          >
            {value}
          </Text>
        </Row>
        <Row gap="sm" style={styles.spread}>
          <Caption numberOfLines={1}>{origin}</Caption>
          <Caption
            variant={entry.difference ? 'label' : 'caption'}
            color={getDifferenceColor(entry)}
            style={styles.figure}
          >
            {note ?? basis}
          </Caption>
        </Row>
        {note !== null && basis !== '' && <Caption numberOfLines={1}>{basis}</Caption>}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    minHeight: 62,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.photo,
  },
  highlighted: { backgroundColor: colors.tint },
  spread: { justifyContent: 'space-between' },
  figure: { flexShrink: 0, maxWidth: '65%' },
}));
