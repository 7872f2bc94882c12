import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { saveDraft } from '@/db/draftRepository';
import type { EditableDraft } from '@/domain/drafts';
import {
  parseRecordForm,
  type RecordContent,
  type RecordFormContext,
  type RecordFormValues,
} from '@/domain/recordForm';
import { commitDraft, discardDraft } from '@/services/recordLifecycle';

import { useWrite } from './useDatabase';
import { useRuntime } from './useRuntime';
import { useValidatedForm } from './useValidatedForm';

export type RecordForm = UseFormReturn<RecordFormValues, unknown, RecordContent>;

/** The form of `draft`. Each change is stored in the draft until it is committed or discarded. */
export function useRecordForm(draft: EditableDraft, context: RecordFormContext) {
  const { database } = useRuntime();
  const form = useValidatedForm<RecordFormValues, RecordContent>(draft.form, (values) =>
    parseRecordForm(values, context),
  );
  const [isEdited, setIsEdited] = useState(false);
  const [draftError, setDraftError] = useState<unknown>(null);
  const isClosedRef = useRef(false);

  useEffect(() => {
    let storedJson = JSON.stringify(draft.form);
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        if (isClosedRef.current || json === storedJson) return;
        storedJson = json;
        setIsEdited(true);
        const changedDraft = { ...draft, form: JSON.parse(json) as RecordFormValues };
        saveDraft(database, changedDraft).then(() => setDraftError(null), setDraftError);
      },
    });
  }, [database, draft, form]);

  /** A change that arrived after `task` would store the draft again. */
  const closeDraft = async (task: () => Promise<void>) => {
    isClosedRef.current = true;
    try {
      await task();
    } catch (error) {
      isClosedRef.current = false;
      throw error;
    }
  };
  const writeRecord = useWrite((runtime, content: RecordContent) =>
    commitDraft(runtime, draft, content),
  );
  const deleteDraft = useWrite(discardDraft);

  return {
    form,
    isEdited,
    draftError,
    commitForm: (content: RecordContent) => closeDraft(() => writeRecord(content)),
    discardForm: () => closeDraft(() => deleteDraft(draft.recordId)),
  };
}
