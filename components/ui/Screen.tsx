import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/tokens';
import { IsTabScreenContext, useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';

import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

/** Keeps a line's height while its text is being read. */
const BLANK_LINE = '\u00A0';

interface ScreenProps {
  /** Omit it while it is being read. */
  title?: string;
  subtitle?: string;
  /** A tab has no back button, and its rail covers the left inset. */
  isTab?: boolean;
  /** Centers the header over content of a limited width. */
  hasMaxWidth?: boolean;
  actions?: ReactNode;
  /** In the header of a tablet; on a phone at the bottom, above the keyboard. */
  mainActions?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  isTab = false,
  hasMaxWidth = false,
  actions,
  mainActions,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isCompact, hasRail, pagePadding } = useLayout();
  const hasFooter = isCompact && Boolean(mainActions);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer's inset may slide under it.
      keyboardVerticalOffset={hasFooter ? -insets.bottom : 0}
      style={[
        styles.screen,
        { paddingLeft: isTab && hasRail ? 0 : insets.left, paddingRight: insets.right },
      ]}
    >
      <Row
        gap={isCompact ? 'sm' : 'md'}
        style={[
          styles.header,
          hasMaxWidth && [
            styles.centeredHeader,
            { maxWidth: sizes.formMaxWidth + 2 * pagePadding },
          ],
          {
            paddingHorizontal: pagePadding,
            paddingTop: insets.top + (isCompact ? spacing.md : spacing.xl),
          },
        ]}
      >
        {!isTab && (
          <IconButton
            icon="arrow-left"
            label={t('actions.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Column fills style={!isTab && isCompact && styles.titleAfterBack}>
          <Text
            variant={isTab || !isCompact ? 'display' : 'heading'}
            role="heading"
            numberOfLines={isCompact ? 2 : 1}
          >
            {title ?? BLANK_LINE}
          </Text>
          <Caption numberOfLines={isCompact ? 2 : 1}>{subtitle ?? BLANK_LINE}</Caption>
        </Column>
        {actions}
        {!isCompact && mainActions}
      </Row>
      <IsTabScreenContext value={isTab}>
        <Column fills>{children}</Column>
      </IsTabScreenContext>
      {hasFooter && (
        <Row style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          {mainActions}
        </Row>
      )}
    </KeyboardAvoidingView>
  );
}

/** The style that makes a main action share the width of a phone's footer. */
export function useMainActionStyle() {
  const styles = useStyles();
  return useLayout().isCompact ? styles.footerAction : styles.headerAction;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: spacing.md },
  titleAfterBack: { marginLeft: spacing.xs },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerAction: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  headerAction: { minWidth: 130 },
  centeredHeader: { width: '100%', alignSelf: 'center' },
}));
