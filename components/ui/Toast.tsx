import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/tokens';
import { hideToast, useToastStore } from '@/store/toastStore';

const BASE_DURATION_MS = 1200;
const READING_MS_PER_CHARACTER = 60;

/** Shown below the header and transparent to touches, so that it never blocks a main action. */
export function Toast() {
  const message = useToastStore((state) => state.message);
  const insets = useSafeAreaInsets();
  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={BASE_DURATION_MS + message.length * READING_MS_PER_CHARACTER}
      onDismiss={hideToast}
      wrapperStyle={[styles.wrapper, { top: insets.top + 2.5 * spacing.xxxl }]}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', alignSelf: 'center', maxWidth: 420, pointerEvents: 'none' },
  toast: { borderRadius: radii.control },
});
