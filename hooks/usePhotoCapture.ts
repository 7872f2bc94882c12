import { useEffect, useRef, useState } from 'react';

import type { EditableDraft, RecordDraft } from '@/domain/drafts';
import { calculateTiltDeg, type CameraFacing } from '@/domain/tilt';
import { getCurrentTimestamp } from '@/services/clock';
import { isFixCurrent } from '@/services/locationFixes';
import { attachGalleryPhoto, attachPhoto, discardDraft } from '@/services/recordLifecycle';
import { runWithTimeout } from '@/services/scheduling';
import type { CameraHandle } from '@/services/types';

import { useAsyncAction } from './useAsyncAction';
import { useCameraPermission, useGravity, useLiveLocation } from './useCaptureSensors';
import { useRuntime } from './useRuntime';

/** Android never settles a capture that its camera was not ready for. */
const SHUTTER_TIMEOUT_MS = 15_000;

export interface CaptureResult {
  draft: EditableDraft;
  /** True when the form has to request the location. */
  awaitsFix: boolean;
}

/** The camera, its sensors and the gallery, which all end in a stored photo for `draft`. */
export function usePhotoCapture(draft: RecordDraft, onCaptured: (result: CaptureResult) => void) {
  const runtime = useRuntime();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraFacing>('back');
  const permission = useCameraPermission();
  const needsLocation = draft.form.locationSource === 'photo';
  // Android shows one permission dialog at a time.
  const liveLocation = useLiveLocation(needsLocation && permission !== 'pending');
  const gravity = useGravity();
  const tiltDeg = gravity && calculateTiltDeg(gravity, facing);

  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const takePhoto = async (): Promise<CaptureResult | null> => {
    const camera = cameraRef.current;
    if (!camera) return null;
    const { fix } = liveLocation;
    const location = fix && isFixCurrent(fix, runtime.clock.getEpochMs()) ? fix.location : null;
    const capturedAt = getCurrentTimestamp(runtime.clock);
    const uri = await runWithTimeout(SHUTTER_TIMEOUT_MS, () => camera.takePhoto());
    const source = { uri, tiltDeg, capturedAt, location, timeSource: 'photo' } as const;
    return {
      draft: await attachPhoto(runtime, draft, source),
      awaitsFix: needsLocation && !location,
    };
  };

  const pickPhoto = async (): Promise<CaptureResult | null> => {
    const updatedDraft = await attachGalleryPhoto(runtime, draft);
    return updatedDraft && { draft: updatedDraft, awaitsFix: false };
  };

  const action = useAsyncAction(async (acquirePhoto: () => Promise<CaptureResult | null>) => {
    let result: CaptureResult | null = null;
    try {
      result = await acquirePhoto();
    } finally {
      // A new draft without a photo holds nothing. If this fails too, the next launch deletes it.
      if (!result && !draft.photo)
        await discardDraft(runtime, draft.recordId).catch(() => undefined);
    }
    if (result && isMountedRef.current) onCaptured(result);
  });

  return {
    cameraRef,
    permission,
    facing,
    toggleFacing: () => setFacing(facing === 'back' ? 'front' : 'back'),
    gravity,
    tiltDeg,
    liveLocation: needsLocation ? liveLocation : null,
    takePhoto: () => action.run(takePhoto),
    pickPhoto: () => action.run(pickPhoto),
    isBusy: action.isPending,
    error: action.error,
  };
}
