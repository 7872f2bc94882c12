import { settingsSchema, type Settings } from '@/domain/settings';

import type { Database } from './database';

export async function getSettings(database: Database): Promise<Settings> {
  const rows = await database.getAll<{ key: string; valueJson: string }>(
    'SELECT key, value_json AS valueJson FROM settings',
  );
  return settingsSchema.parse(
    Object.fromEntries(rows.map(({ key, valueJson }) => [key, JSON.parse(valueJson)])),
  );
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const [key, value] of Object.entries(changes)) {
      await transaction.run('REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    }
  });
}
