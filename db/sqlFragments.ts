import type { EstimateKind } from '@/domain/estimates';

/** The current UTC time as ISO 8601, for the bookkeeping columns. */
export const CURRENT_TIME = `strftime('%Y-%m-%dT%H:%M:%fZ', 'now')`;

/** The date of a `records` row in its own offset. */
export const LOCAL_DATE = 'substr(records.captured_at, 1, 10)';

/** The elements of a parameter that holds a JSON array, which has no limit on its length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** The value of a `records` row's done estimate. */
export function selectEstimateValue(kind: EstimateKind): string {
  return `(SELECT value FROM estimates
    WHERE record_row_id = records.row_id AND kind = '${kind}' AND status = 'done')`;
}

/** A `records` row's values as a JSON object by item id. */
export const VALUES_JSON = `(SELECT json_group_object(item_id, coalesce(number_value, date_value))
  FROM measurement_values WHERE record_row_id = records.row_id)`;
