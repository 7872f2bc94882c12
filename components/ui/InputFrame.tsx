import type { ReactNode } from 'react';

import { radii, sizes, spacing } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

export interface InputDecoration {
  label: string;
  error?: string;
  /** Shown under the input, unless there is an error. */
  hint?: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function LabeledControl({
  label,
  error,
  hint,
  children,
}: Partial<InputDecoration> & { children: ReactNode }) {
  return (
    <Column gap="xs">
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
    </Column>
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
