import { createContext, use, useDeferredValue, useMemo, type ReactNode } from 'react';

import { rankSeries, type Metric } from '@/domain/comparison/ranking';
import { useCursorDay } from '@/hooks/useComparison';

import type { ComparisonModel } from './useComparisonModel';

const RankedDayContext = createContext<number | null>(null);

/** The ranking and its photos follow the cursor at a lower priority, so a drag never waits for them. */
export function RankedDayProvider({
  model,
  children,
}: {
  model: ComparisonModel;
  children: ReactNode;
}) {
  const rankedDay = useDeferredValue(useCursorDay(model.comparison));
  return <RankedDayContext value={rankedDay}>{children}</RankedDayContext>;
}

/** Null for a one-time measurement. */
export function useRankedDay(): number | null {
  return use(RankedDayContext);
}

export function useRanking({ comparison, referenceKey }: ComparisonModel, metric: Metric) {
  const cursorDay = useRankedDay();
  const ranking = useMemo(
    () => rankSeries(comparison.series, { cursorDay, metric, referenceKey }),
    [comparison.series, cursorDay, metric, referenceKey],
  );
  return { cursorDay, ranking };
}
