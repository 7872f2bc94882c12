import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AccuracyTag } from '@/components/records/LocationCard';
import { NoLocationTag } from '@/components/records/RecordRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateInput } from '@/components/ui/DateInput';
import { FormTextInput } from '@/components/ui/FormTextInput';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Heading } from '@/components/ui/Text';
import { SIGNED_NUMBER_KEYBOARD } from '@/components/ui/TextInput';
import { getLocalDate, getLocalTime, replaceLocalDate, replaceLocalTime } from '@/domain/dates';
import type { Timestamp } from '@/domain/types';
import { showErrorToast } from '@/hooks/errorMessages';
import type { FormLocation } from '@/hooks/useFormLocation';
import { useLayout } from '@/hooks/useLayout';
import type { RecordForm } from '@/hooks/useRecordForm';
import { useRuntime } from '@/hooks/useRuntime';
import { t } from '@/locales';

function TimeInputs({ form }: { form: RecordForm }) {
  const { isNarrow } = useLayout();
  const capturedAt = useWatch({ control: form.control, name: 'capturedAt' });
  const setCapturedAt = (timestamp: Timestamp) => {
    form.setValue('capturedAt', timestamp);
    form.setValue('timeSource', 'user');
  };
  return (
    <Row alignsTop wraps>
      <Column style={isNarrow ? styles.fullWidth : styles.date}>
        <DateInput
          label={t('recordForm.date')}
          value={getLocalDate(capturedAt)}
          onChange={(date) => setCapturedAt(replaceLocalDate(capturedAt, date))}
        />
      </Column>
      <Column style={isNarrow ? styles.fullWidth : styles.half}>
        <DateInput
          mode="time"
          label={t('recordForm.time')}
          value={getLocalTime(capturedAt)}
          onChange={(time) => setCapturedAt(replaceLocalTime(capturedAt, time))}
        />
      </Column>
    </Row>
  );
}

interface LocationProps {
  form: RecordForm;
  location: FormLocation;
}

/** Searching, the accuracy of the fix, or that there is none. Nothing for typed coordinates. */
export function LocationStatusTag({ form, location }: LocationProps) {
  const [latitude, longitude, accuracyM] = useWatch({
    control: form.control,
    name: ['latitude', 'longitude', 'accuracyM'],
  });
  if (accuracyM !== null) return <AccuracyTag accuracyM={accuracyM} />;
  if (location.status === 'locating')
    return <Tag tone="neutral" icon="crosshairs" label={t('capture.locating')} />;
  return latitude === '' && longitude === '' ? <NoLocationTag /> : null;
}

function LocationProblem({ status }: Pick<FormLocation, 'status'>) {
  const runtime = useRuntime();
  if (status === 'idle' || status === 'locating') return null;
  const settingsAction = {
    label: t('actions.openSettings'),
    onPress: () => void runtime.openSystemSettings().catch(showErrorToast),
  };
  return (
    <Notice
      tone="warning"
      message={t(`recordForm.locationFailure.${status}`)}
      action={status === 'denied' || status === 'approximate' ? settingsAction : undefined}
    />
  );
}

const COORDINATE_INPUTS = [
  { name: 'latitude', dependent: 'longitude' },
  { name: 'longitude', dependent: 'latitude' },
] as const;

export function TimeAndLocationCard({ form, location }: LocationProps) {
  const { isNarrow } = useLayout();
  return (
    <Card>
      <Heading>{t('recordForm.timeAndLocation')}</Heading>
      <TimeInputs form={form} />
      <Row alignsTop wraps>
        {COORDINATE_INPUTS.map(({ name, dependent }) => (
          <Column key={name} style={isNarrow ? styles.fullWidth : styles.half}>
            <FormTextInput
              control={form.control}
              name={name}
              dependents={[dependent]}
              label={t(`recordForm.${name}`)}
              keyboardType={SIGNED_NUMBER_KEYBOARD}
              returnKeyType="done"
              onChangeText={location.markAsTyped}
            />
          </Column>
        ))}
      </Row>
      <LocationProblem status={location.status} />
      <Row wraps>
        <LocationStatusTag form={form} location={location} />
        <Button
          icon="refresh"
          label={t('recordForm.refreshLocation')}
          isBusy={location.status === 'locating'}
          onPress={location.refreshLocation}
          style={styles.refresh}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  half: { flex: 1 },
  date: { flex: 1.5 },
  refresh: { marginLeft: 'auto' },
});
