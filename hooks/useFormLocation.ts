import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { setLocationIfMissing } from '@/db/recordRepository';
import { createLocationFormValues } from '@/domain/recordForm';
import type { RecordLocation } from '@/domain/types';
import {
  requestLocationFix,
  type LocationFailure,
  type LocationOutcome,
} from '@/services/locationFixes';

import { showErrorToast } from './errorMessages';
import { useWrite } from './useDatabase';
import type { RecordForm } from './useRecordForm';
import { useRuntime } from './useRuntime';

export type LocationStatus = 'idle' | 'locating' | 'approximate' | LocationFailure;

export interface FormLocation {
  status: LocationStatus;
  refreshLocation: () => void;
  /** Call when the user types a coordinate: an awaited fix is then ignored. */
  markAsTyped: () => void;
  /** Call after saving: a fix that is still awaited is added to that record when it arrives. */
  forwardAwaitedFix: (recordId: string) => void;
}

function getStatus(outcome: LocationOutcome): LocationStatus {
  if ('failure' in outcome) return outcome.failure;
  return outcome.fix.isApproximate ? 'approximate' : 'idle';
}

/** Fills the form's coordinates from the device: on mount if `awaitsFix`, and on each refresh. */
export function useFormLocation(form: RecordForm, awaitsFix: boolean): FormLocation {
  const runtime = useRuntime();
  const [status, setStatus] = useState<LocationStatus>(awaitsFix ? 'locating' : 'idle');
  const awaitedRequestRef = useRef<Promise<LocationOutcome> | null>(null);
  const addLocation = useWrite(
    ({ database }, input: { recordId: string; location: RecordLocation }) =>
      setLocationIfMissing(database, input.recordId, input.location),
  );

  const startRequest = () => {
    const request = requestLocationFix(runtime, ({ location }) => {
      if (awaitedRequestRef.current !== request) return;
      const { latitude, longitude, accuracyM } = createLocationFormValues(location);
      form.setValue('latitude', latitude);
      form.setValue('longitude', longitude);
      form.setValue('accuracyM', accuracyM);
      form.clearErrors(['latitude', 'longitude']);
    });
    awaitedRequestRef.current = request;
    void request.then((outcome) => {
      if (awaitedRequestRef.current === request) setStatus(getStatus(outcome));
    });
  };

  const startInitialRequest = useEffectEvent(startRequest);
  useEffect(() => {
    if (awaitsFix) startInitialRequest();
    return () => {
      awaitedRequestRef.current = null;
    };
  }, [awaitsFix]);

  return {
    status,
    refreshLocation: () => {
      setStatus('locating');
      startRequest();
    },
    markAsTyped: () => {
      awaitedRequestRef.current = null;
      setStatus('idle');
      form.setValue('locationSource', 'user');
      form.setValue('accuracyM', null);
    },
    forwardAwaitedFix: (recordId) => {
      awaitedRequestRef.current
        ?.then(async (outcome) => {
          if ('fix' in outcome) await addLocation({ recordId, location: outcome.fix.location });
        })
        .catch(showErrorToast);
    },
  };
}
