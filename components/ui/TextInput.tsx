import { useState, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  type TextInputProps as NativeProps,
} from 'react-native';

import { fonts, sizes, spacing } from '@/constants/tokens';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { InputFrame, LabeledControl, type InputDecoration } from './InputFrame';
import { Caption, MAX_FONT_SCALE } from './Text';

/** The decimal pad has no minus sign, and on iOS neither has the numeric one. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface TextInputProps extends InputDecoration, Omit<NativeProps, 'style' | 'onFocus'> {
  ref?: Ref<NativeTextInput>;
  unit?: string | null;
  /** An icon takes the place of the visible label. */
  icon?: IconName;
}

export function TextInput({ label, error, hint, unit, icon, onBlur, ...props }: TextInputProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <LabeledControl
      label={icon ? undefined : label}
      error={error}
      hint={hint}
      isFocused={isFocused}
    >
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <NativeTextInput
          aria-label={label}
          accessibilityHint={unit ?? undefined}
          autoCorrect={props.multiline ?? false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[styles.input, props.multiline && styles.multiline]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {unit ? <Caption style={styles.unit}>{unit}</Caption> : null}
      </InputFrame>
    </LabeledControl>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  unit: { flexShrink: 0, maxWidth: '55%' },
}));
