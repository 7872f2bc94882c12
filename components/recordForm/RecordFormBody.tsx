import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column, Row } from '@/components/ui/Stack';
import type { EditableDraft } from '@/domain/drafts';
import type { RecordFormContext } from '@/domain/recordForm';
import type { FormLocation } from '@/hooks/useFormLocation';
import { useLayout } from '@/hooks/useLayout';
import type { RecordForm } from '@/hooks/useRecordForm';
import { useFieldHistory } from '@/hooks/useRecords';

import { DraftPhoto } from './DraftPhoto';
import { FieldLabelCard } from './FieldLabelCard';
import { MeasurementsCard } from './MeasurementsCard';
import { TimeAndLocationCard } from './TimeAndLocationCard';

/** The field and time that the form currently names. */
export function useHistoryRequest({ control }: RecordForm, { folderId, recordId }: EditableDraft) {
  const [fieldLabel, capturedAt] = useWatch({ control, name: ['fieldLabel', 'capturedAt'] });
  return { folderId, recordId, fieldLabel, capturedAt };
}

interface RecordFormBodyProps {
  form: RecordForm;
  draft: EditableDraft;
  context: RecordFormContext;
  location: FormLocation;
}

export function RecordFormBody({ form, draft, context, location }: RecordFormBodyProps) {
  const { isWide } = useLayout();
  const history = useFieldHistory(useHistoryRequest(form, draft));
  const timeAndLocation = <TimeAndLocationCard form={form} location={location} />;

  // Both layouts share one tree, so that a rotation keeps the input that has the focus.
  return (
    <ScrollContent>
      <Row gap="lg" alignsTop style={!isWide && styles.stacked}>
        <Column gap="lg" fills={isWide}>
          <DraftPhoto form={form} draft={draft} location={location} />
          {isWide && timeAndLocation}
        </Column>
        <Column gap="lg" style={isWide && styles.inputColumn}>
          <FieldLabelCard form={form} folderId={draft.folderId} />
          <MeasurementsCard
            form={form}
            draft={draft}
            context={context}
            previousValues={history?.previousValues}
          />
          {!isWide && timeAndLocation}
        </Column>
      </Row>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  inputColumn: { flex: 1.25 },
});
