import { I18n } from 'i18n-js';

import { common } from './en/common';
import { comparison, timeline } from './en/comparison';
import { estimates } from './en/estimates';
import { exporting } from './en/exporting';
import { folders } from './en/folders';
import { capture, recordForm, records } from './en/records';
import { items, settings } from './en/settings';

const en = {
  ...common,
  capture,
  comparison,
  estimates,
  exporting,
  folders,
  items,
  recordForm,
  records,
  settings,
  timeline,
};

type KeyPath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPath<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = KeyPath<typeof en>;

const i18n = new I18n({ en }, { locale: 'en', enableFallback: true });

/** Translates `key`. A `count` in `values` selects the plural form. */
export function t(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

/** Formats `YYYY-MM-DD` with a strftime `pattern`, independent of the device's time zone. */
export function formatCalendarDate(date: string, pattern: string): string {
  return i18n.strftime(new Date(date), pattern, { utc: true });
}
