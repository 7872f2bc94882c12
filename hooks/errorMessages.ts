import { DatabaseTooNewError } from '@/db/migrations';
import { t } from '@/locales';
import { showToast } from '@/store/toastStore';

/** How SQLite, Android and iOS word a full disk. Their errors share no code. */
const DISK_FULL_PATTERN = /disk is full|no space left|ENOSPC|enough space|out of space/i;

export function describeError(error: unknown): string {
  if (error instanceof DatabaseTooNewError) return t('errors.databaseTooNew');
  const cause = error instanceof Error ? error.message : String(error);
  return DISK_FULL_PATTERN.test(cause) ? t('errors.diskFull') : t('errors.unexpected', { cause });
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error));
}
