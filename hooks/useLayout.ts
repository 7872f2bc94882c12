import { createContext, use, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { breakpoints, sizes, spacing } from '@/constants/tokens';

const TABLET_PAGE_PADDING = 28;

export const IsTabScreenContext = createContext(false);

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = width < breakpoints.medium;
  const isWide = width >= breakpoints.wide;
  const isShort = !isCompact && height < breakpoints.short;
  return {
    width,
    height,
    isCompact,
    isNarrow: width / fontScale < breakpoints.narrow,
    isWide,
    isShort,
    hasRail: isWide || isShort,
    pagePadding: isCompact ? spacing.xl : TABLET_PAGE_PADDING,
  };
}

/** Padding for a screen's content that keeps it clear of the home bar and the floating tab bar. */
export function useContentPadding() {
  const { hasRail, pagePadding } = useLayout();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(IsTabScreenContext) && !hasRail;
  return {
    paddingHorizontal: pagePadding,
    paddingBottom: insets.bottom + spacing.xxl + (isAboveTabBar ? sizes.tabBar : 0),
  };
}

/** The size of the view that receives `onLayout`; null until it has been laid out. */
export function useMeasuredSize() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen reports a width of 0. Its content keeps the last real size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return { size, onLayout };
}
