import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { playLightHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/tokens';
import type { CameraFacing } from '@/domain/tilt';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { t } from '@/locales';

interface ControlProps {
  label: string;
  icon: IconName;
  /** Makes the control a switch. */
  isOn?: boolean;
  onPress: () => void;
}

function Control({ label, icon, isOn, onPress }: ControlProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.disc, isOn && styles.activeDisc]}>
        <Icon name={icon} size={26} color={isOn ? 'onAccent' : 'onCamera'} />
      </View>
      <Text variant="small" color="onCamera" align="center" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

interface CaptureControlsProps {
  isVertical: boolean;
  facing: CameraFacing;
  isRiceModeOn: boolean;
  canShoot: boolean;
  isBusy: boolean;
  onShoot: () => void;
  onPick: () => void;
  onToggleFacing: () => void;
  onToggleRiceMode: () => void;
}

export function CaptureControls({ isVertical, canShoot, isBusy, ...props }: CaptureControlsProps) {
  const styles = useStyles();
  const colors = useColors();
  const { isShort } = useLayout();
  const groupStyle = [styles.group, (!isVertical || isShort) && styles.horizontal];
  return (
    <View
      style={[
        styles.controls,
        isVertical ? { width: isShort ? 190 : 132 } : [styles.horizontal, styles.bottomBar],
      ]}
    >
      <View style={groupStyle}>
        <Control
          icon="barley"
          label={t('capture.riceMode')}
          isOn={props.isRiceModeOn}
          onPress={props.onToggleRiceMode}
        />
        <Control
          icon="camera-flip-outline"
          label={t(`capture.facing.${props.facing}`)}
          onPress={props.onToggleFacing}
        />
      </View>
      <Touchable
        aria-label={t('capture.shutter')}
        aria-busy={isBusy}
        disabled={!canShoot || isBusy}
        onPress={() => {
          playLightHaptic();
          props.onShoot();
        }}
        style={[styles.shutter, !canShoot && styles.disabled]}
      >
        <View style={styles.shutterDisc}>
          {isBusy && <ActivityIndicator color={colors.camera} />}
        </View>
      </Touchable>
      <View style={groupStyle}>
        <Control icon="image-outline" label={t('capture.gallery')} onPress={props.onPick} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const circle = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  } as const;
  return {
    controls: { alignItems: 'center' },
    bottomBar: { paddingHorizontal: spacing.xs, gap: spacing.xs, paddingVertical: spacing.xl },
    horizontal: { flexDirection: 'row' },
    group: {
      alignSelf: 'stretch',
      flex: 1,
      alignItems: 'center',
      justifyContent: 'space-evenly',
      gap: spacing.xs,
    },
    control: { alignItems: 'center', gap: spacing.xs, minWidth: 66, flexShrink: 1, minHeight: 88 },
    disc: { ...circle, width: 54, height: 54, backgroundColor: colors.cameraControl },
    activeDisc: { backgroundColor: colors.accent },
    shutter: {
      width: 78,
      height: 78,
      padding: 5,
      borderRadius: radii.full,
      borderWidth: 4,
      borderColor: colors.onCamera,
    },
    shutterDisc: { ...circle, flex: 1, backgroundColor: colors.onCamera },
    disabled: { opacity: 0.35 },
  };
});
