import groupBy from 'lodash/groupBy';

import type { FieldSelection } from '../settings';
import type { Field } from '../types';

export function createFolderSelection(folderId: string): FieldSelection {
  return { folderIds: [folderId], fieldIds: [] };
}

/** A folder whose fields are all selected is stored whole, so that its later fields join it. */
export function createFieldSelection(
  allFields: Field[],
  selectedIds: ReadonlySet<number>,
): FieldSelection {
  const selection: FieldSelection = { folderIds: [], fieldIds: [] };
  for (const [folderId, fields] of Object.entries(groupBy(allFields, 'folderId'))) {
    const fieldIds = fields.map(({ id }) => id).filter((id) => selectedIds.has(id));
    if (fieldIds.length === fields.length) selection.folderIds.push(folderId);
    else selection.fieldIds.push(...fieldIds);
  }
  return selection;
}

/** Drops the folders and fields that `existingFields` no longer include. */
export function pruneSelection(selection: FieldSelection, existingFields: Field[]): FieldSelection {
  const folderIds = new Set(existingFields.map(({ folderId }) => folderId));
  const fieldIds = new Set(existingFields.map(({ id }) => id));
  return {
    folderIds: selection.folderIds.filter((id) => folderIds.has(id)),
    fieldIds: selection.fieldIds.filter((id) => fieldIds.has(id)),
  };
}
