import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ScrollContent } from './ScrollContent';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

function EmptyCard({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  return (
    <Card gap="lg" style={styles.card}>
      <View style={!isNarrow && styles.halo}>
        <View style={styles.disc}>
          <Icon name={icon} size={46} color="primary" />
        </View>
      </View>
      <Column gap="sm">
        <Text variant={isNarrow ? 'heading' : 'title'} role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

/** Fills a screen's content area. */
export function EmptyState(props: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollContent>
      <View style={styles.container}>
        <EmptyCard {...props} />
      </View>
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((colors) => {
  const circle = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  } as const;
  return {
    container: { flexGrow: 1, justifyContent: 'center' },
    card: {
      width: '100%',
      maxWidth: 520,
      alignSelf: 'center',
      alignItems: 'center',
      paddingHorizontal: spacing.xxl,
      paddingVertical: spacing.xxxl,
    },
    halo: { ...circle, width: 124, height: 124, backgroundColor: colors.surfaceMuted },
    disc: { ...circle, width: 88, height: 88, backgroundColor: colors.tint },
  };
});
