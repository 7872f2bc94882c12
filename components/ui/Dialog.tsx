import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';

import { Button, IconButton, type ButtonProps } from './Button';
import { Column, Row } from './Stack';
import { Caption, Heading } from './Text';

const MAX_WIDTHS = { center: 460, top: 460, sheet: 520 };
const MAX_LIST_HEIGHT = 760;

interface DialogProps {
  title: string;
  subtitle?: string;
  /** Omit it for a dialog that needs an answer. */
  onClose?: () => void;
  /** `top` stays clear of the keyboard. `sheet` rises from the bottom edge of a phone. */
  placement?: 'center' | 'top' | 'sheet';
  /** Gives the content a fixed height to fill, for a list that scrolls by itself. */
  hasList?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  subtitle,
  onClose,
  placement = 'center',
  hasList = false,
  actions,
  children,
}: DialogProps) {
  const styles = useStyles();
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (placement !== 'top') Keyboard.dismiss();
  }, [placement]);

  const isBottomSheet = placement === 'sheet' && layout.isCompact;
  const width = isBottomSheet
    ? layout.width
    : Math.min(MAX_WIDTHS[placement], layout.width - spacing.xxxl);
  const maxHeight = layout.height - insets.top - insets.bottom - 2 * spacing.xxl;

  return (
    <Portal>
      <Modal
        visible
        dismissable={onClose !== undefined}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('actions.dismiss')}
        style={[placement === 'top' && styles.atTop, isBottomSheet && styles.atBottom]}
        contentContainerStyle={[styles.container, { width }]}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[
            styles.panel,
            hasList ? { height: Math.min(maxHeight, MAX_LIST_HEIGHT) } : { maxHeight },
            isBottomSheet && [styles.bottomSheet, { paddingBottom: insets.bottom }],
          ]}
        >
          <Row style={styles.header}>
            <Column fills>
              <Heading>{title}</Heading>
              {subtitle !== undefined && <Caption>{subtitle}</Caption>}
            </Column>
            {placement === 'sheet' && onClose && (
              <IconButton
                icon="close"
                variant="plain"
                label={t('actions.close')}
                onPress={onClose}
              />
            )}
          </Row>
          {hasList ? (
            <Column fills gap="md" style={styles.list}>
              {children}
            </Column>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {actions !== undefined && <View style={styles.actions}>{actions}</View>}
        </View>
      </Modal>
    </Portal>
  );
}

interface DialogActionsProps {
  onCancel: () => void;
  cancelLabel?: string;
  confirm: ButtonProps;
}

export function DialogActions({ onCancel, cancelLabel, confirm }: DialogActionsProps) {
  const styles = useStyles();
  return (
    <Row wraps>
      <Button label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} style={styles.action} />
      <Button variant="primary" {...confirm} style={styles.action} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  atTop: { justifyContent: 'flex-start', paddingTop: spacing.xxl },
  atBottom: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { alignSelf: 'center', borderRadius: radii.sheet },
  panel: {
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bottomSheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  list: { paddingHorizontal: spacing.xl },
  actions: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: { flexGrow: 1, minWidth: '45%' },
}));
