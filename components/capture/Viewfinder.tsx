import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/tokens';
import { useLayout, useMeasuredSize } from '@/hooks/useLayout';

interface ViewfinderProps {
  /** Positioned over the frame, and in portrait also over the free space above it. */
  overlay: ReactNode;
  children: ReactNode;
}

/** Fits a 4:3 or 3:4 frame into the free area, since iOS crops the photo to the preview's shape. */
export function Viewfinder({ overlay, children }: ViewfinderProps) {
  const layout = useLayout();
  const { size, onLayout } = useMeasuredSize();
  const isLandscape = layout.width > layout.height;
  const aspectRatio = isLandscape ? 4 / 3 : 3 / 4;
  const width = size ? Math.min(size.width, size.height * aspectRatio) : '100%';
  return (
    <View style={styles.area} onLayout={onLayout}>
      <View style={[!isLandscape && styles.fullHeight, { width }]}>
        <View style={{ aspectRatio }}>{children}</View>
        {overlay}
      </View>
    </View>
  );
}

interface CameraProblemProps {
  title: string;
  message: string;
  action: ButtonProps;
}

/** Takes the place of the preview. */
export function CameraProblem({ title, message, action }: CameraProblemProps) {
  return (
    <View style={styles.area}>
      <Column gap="lg" style={styles.problem}>
        <Icon name="camera-off-outline" size={56} color="accent" />
        <Text variant="title" role="heading" color="onCamera" align="center">
          {title}
        </Text>
        <Text color="onCamera" align="center">
          {message}
        </Text>
        <Button variant="accent" {...action} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  fullHeight: { flex: 1, justifyContent: 'flex-end' },
  problem: { maxWidth: 440, alignItems: 'center', padding: spacing.xxl },
});
