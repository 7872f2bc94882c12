import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { describeError } from '@/hooks/errorMessages';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FatalErrorProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app. */
export function FatalError({ title, error, onRetry }: FatalErrorProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        message={t('errors.dataUntouched', { cause: describeError(error) })}
      >
        <Button variant="primary" icon="refresh" label={t('actions.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

interface ErrorBoundaryProps {
  onRetry: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { error: unknown }> {
  override state: { error: unknown } = { error: null };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render() {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return <FatalError title={t('errors.crashTitle')} error={error} onRetry={this.props.onRetry} />;
  }
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
