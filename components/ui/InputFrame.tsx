import { use, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

import { RevealContext } from './ScrollContent';
import { Row } from './Stack';
import { Caption, Text } from './Text';

/** The time that the keyboard takes to open. */
const REVEAL_DELAY_MS = 300;

export interface InputDecoration {
  label: string;
  error?: string;
  /** Shown under the input, unless there is an error. */
  hint?: ReactNode;
}

interface LabeledControlProps extends Partial<InputDecoration> {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function LabeledControl({
  label,
  error,
  hint,
  isFocused = false,
  children,
}: LabeledControlProps) {
  const styles = useStyles();
  const revealView = use(RevealContext);
  const viewRef = useRef<View>(null);

  // The platform scrolls to a focused input, but not to its hint or error, nor after a resize.
  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => viewRef.current && revealView(viewRef.current), REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, error, revealView]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.control}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="label" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : typeof hint === 'string' ? (
        <Caption>{hint}</Caption>
      ) : (
        hint
      )}
    </View>
  );
}

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function InputFrame({ isFocused = false, isInvalid = false, children }: InputFrameProps) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { gap: spacing.xs },
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorSurface },
}));
