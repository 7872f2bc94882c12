import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CaptureControls } from '@/components/capture/CaptureControls';
import { CaptureHeader } from '@/components/capture/CaptureHeader';
import { LevelBubble, LevelTag } from '@/components/capture/Level';
import { CameraProblem, Viewfinder } from '@/components/capture/Viewfinder';
import type { RootScreenProps } from '@/components/navigation/routes';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { spacing } from '@/constants/tokens';
import { describeError, showErrorToast } from '@/hooks/errorMessages';
import { useLayout } from '@/hooks/useLayout';
import { usePhotoCapture } from '@/hooks/usePhotoCapture';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { t } from '@/locales';
import { startDraft } from '@/services/recordLifecycle';
import { TimeoutError } from '@/services/scheduling';

type CameraState = { status: 'starting' | 'ready' } | { status: 'failed'; cause: string };

export function CaptureScreen({ navigation, route: { params } }: RootScreenProps<'Capture'>) {
  const runtime = useRuntime();
  const { width, height } = useLayout();
  const isRiceModeOn = useSetting('isRiceModeOn');
  const updateSettings = useUpdateSettings();
  const isRetake = 'retakenDraft' in params;
  const [draft] = useState(() =>
    isRetake ? params.retakenDraft : startDraft(runtime.clock, params.folderId, params.fieldLabel),
  );
  const { cameraRef, ...capture } = usePhotoCapture(draft, (result) => {
    if (isRetake) navigation.popTo('RecordEdit', result);
    else navigation.replace('RecordEdit', result);
  });
  const [cameraState, setCameraState] = useState<CameraState>({ status: 'starting' });
  const showsGuide = isRiceModeOn && cameraState.status === 'ready';

  const overlay = (
    <>
      <CaptureHeader draft={draft} liveLocation={capture.liveLocation} />
      <Column gap="sm" style={styles.messages}>
        {capture.error !== null && (
          <Notice
            tone="error"
            message={
              capture.error instanceof TimeoutError
                ? t('capture.timeout')
                : describeError(capture.error)
            }
          />
        )}
        {showsGuide && (
          <Column gap="sm" style={styles.guide}>
            <LevelTag tiltDeg={capture.tiltDeg} />
            <Tag isLarge tone="overlay" lineCount={2} label={t('capture.reminder')} />
          </Column>
        )}
      </Column>
    </>
  );

  return (
    <DarkScreen style={width > height && styles.landscape}>
      <Viewfinder overlay={overlay}>
        {capture.permission === 'denied' ? (
          <CameraProblem
            title={t('capture.permissionTitle')}
            message={t('capture.permissionMessage')}
            action={{
              label: t('actions.openSettings'),
              onPress: () => void runtime.openSystemSettings().catch(showErrorToast),
            }}
          />
        ) : cameraState.status === 'failed' ? (
          <CameraProblem
            title={t('capture.unavailableTitle')}
            message={t('capture.unavailableMessage', { cause: cameraState.cause })}
            action={{
              label: t('actions.retry'),
              onPress: () => setCameraState({ status: 'starting' }),
            }}
          />
        ) : (
          capture.permission === 'granted' && (
            <runtime.camera.Preview
              ref={cameraRef}
              facing={capture.facing}
              onReady={() => setCameraState({ status: 'ready' })}
              onError={(cause) => setCameraState({ status: 'failed', cause })}
            />
          )
        )}
        {showsGuide && <LevelBubble gravity={capture.gravity} tiltDeg={capture.tiltDeg} />}
      </Viewfinder>
      <CaptureControls
        isVertical={width > height}
        facing={capture.facing}
        isRiceModeOn={isRiceModeOn}
        canShoot={cameraState.status === 'ready'}
        isBusy={capture.isBusy}
        onShoot={capture.takePhoto}
        onPick={capture.pickPhoto}
        onToggleFacing={capture.toggleFacing}
        onToggleRiceMode={() => updateSettings({ isRiceModeOn: !isRiceModeOn })}
      />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row' },
  messages: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.md },
  guide: { alignItems: 'center' },
});
