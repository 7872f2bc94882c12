import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { t } from '@/locales';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  guard: LeaveGuard;
  subject?: 'changes' | 'newRecord';
  /** Runs before the screen closes. */
  onDiscard?: () => Promise<void>;
}

/** The question that `guard` asks before a form with changes is left. */
export function DiscardDialog({ guard, subject = 'changes', onDiscard }: DiscardDialogProps) {
  if (!guard.isAsking) return null;
  return (
    <ConfirmDialog
      title={t(`unsaved.${subject}.title`)}
      message={t(`unsaved.${subject}.message`)}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('actions.keepEditing')}
      isDestructive
      onConfirm={async () => {
        await onDiscard?.();
        guard.confirmLeave();
      }}
      onCancel={guard.cancelLeave}
    />
  );
}
