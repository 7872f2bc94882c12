import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';
import { useContentPadding } from '@/hooks/useLayout';

/** Scrolls the enclosing `ScrollContent` down until `view` is wholly visible. */
export const RevealContext = createContext<(view: View) => void>(() => undefined);

interface ScrollContentProps {
  /** Limits the width, so that a form is not stretched over a tablet. */
  hasMaxWidth?: boolean;
  children: ReactNode;
}

export function ScrollContent({ hasMaxWidth = false, children }: ScrollContentProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + spacing.xxl - viewportRef.current.height;
      if (offset > viewportRef.current.offset) scrollRef.current?.scrollTo({ y: offset });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      contentContainerStyle={[styles.container, useContentPadding()]}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, hasMaxWidth && styles.centered]}
      >
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingTop: spacing.xs },
  content: { flexGrow: 1, gap: spacing.lg },
  centered: { width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center' },
});
