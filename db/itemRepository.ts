import uuid from 'react-native-uuid';

import { createNameKey } from '@/domain/text';
import type { MeasurementItem, MeasurementItemDefinition } from '@/domain/types';

import type { Database } from './database';
import { JSON_LIST } from './sqlFragments';

export async function listItems(database: Database): Promise<MeasurementItem[]> {
  const rows = await database.getAll<Omit<MeasurementItem, 'isActive'> & { isActive: number }>(
    `SELECT id, name, type, unit, decimals, min, max,
       coalesce(default_number, default_date) AS defaultValue, is_active AS isActive
     FROM measurement_items ORDER BY sort_order`,
  );
  return rows.map((row) => ({ ...row, isActive: row.isActive === 1 }));
}

/** Updates the item `itemId`, or appends an active one. Returns its id. Saved values stay. */
export async function saveItem(
  database: Database,
  item: MeasurementItemDefinition,
  itemId = uuid.v4(),
): Promise<string> {
  await database.run(
    `INSERT INTO measurement_items (id, name, name_key, type, unit, decimals, min, max,
       default_number, default_date, sort_order, is_active)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10,
       (SELECT coalesce(max(sort_order) + 1, 0) FROM measurement_items), 1)
     ON CONFLICT (id) DO UPDATE SET name = ?2, name_key = ?3, type = ?4, unit = ?5, decimals = ?6,
       min = ?7, max = ?8, default_number = ?9, default_date = ?10`,
    [
      itemId,
      item.name,
      createNameKey(item.name),
      item.type,
      item.unit,
      item.decimals,
      item.min,
      item.max,
      typeof item.defaultValue === 'number' ? item.defaultValue : null,
      typeof item.defaultValue === 'string' ? item.defaultValue : null,
    ],
  );
  return itemId;
}

export function setItemActive(
  database: Database,
  itemId: string,
  isActive: boolean,
): Promise<void> {
  return database.run('UPDATE measurement_items SET is_active = ? WHERE id = ?', [
    Number(isActive),
    itemId,
  ]);
}

export function reorderItems(database: Database, orderedItemIds: string[]): Promise<void> {
  return database.run(
    `UPDATE measurement_items SET sort_order = ordered.key FROM json_each(?) AS ordered
     WHERE measurement_items.id = ordered.value`,
    [JSON.stringify(orderedItemIds)],
  );
}

/** Cascades to the item's values in all records. */
export function deleteItem(database: Database, itemId: string): Promise<void> {
  return database.run('DELETE FROM measurement_items WHERE id = ?', [itemId]);
}

export async function countItemValues(database: Database, itemId: string): Promise<number> {
  const row = await database.getFirst<{ valueCount: number }>(
    'SELECT count(*) AS valueCount FROM measurement_values WHERE item_id = ?',
    [itemId],
  );
  return row?.valueCount ?? 0;
}

/** The active items, and the inactive ones that a record of `fieldIds` has a value for. */
export async function listComparableItems(
  database: Database,
  fieldIds: number[],
): Promise<MeasurementItem[]> {
  const usedInactiveItems = await database.getAll<{ id: string }>(
    `SELECT id FROM measurement_items AS items WHERE CASE WHEN is_active THEN 0 ELSE EXISTS (
       SELECT 1 FROM records CROSS JOIN measurement_values
         ON record_row_id = records.row_id AND item_id = items.id
       WHERE field_id IN ${JSON_LIST}) END`,
    [JSON.stringify(fieldIds)],
  );
  const items = await listItems(database);
  return items.filter(
    (item) => item.isActive || usedInactiveItems.some(({ id }) => id === item.id),
  );
}
