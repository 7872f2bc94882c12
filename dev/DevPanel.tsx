import { Platform, Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { fonts, lightColors } from '@/constants/tokens';

import { selectNextOption } from './controls';
import type { DevPanelOptions } from './environment';

const BOTTOM_INSET = Platform.OS === 'web' ? 0 : (initialWindowMetrics?.insets.bottom ?? 0);

function PanelButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

/** A strip under the app, so that it covers none of its controls. A tap selects the next state. */
export function DevPanel({ controls, controlNames, onImportTrial }: DevPanelOptions) {
  const state = useStore(controls);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.panel}>
      {controlNames.map((name) => (
        <PanelButton
          key={name}
          label={`${name}: ${state[name]}`}
          onPress={() => selectNextOption(controls, name)}
        />
      ))}
      {onImportTrial && <PanelButton label="import trial CSV" onPress={onImportTrial} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    paddingBottom: BOTTOM_INSET,
    backgroundColor: lightColors.camera,
  },
  button: { height: 28, justifyContent: 'center', paddingHorizontal: 10 },
  label: { color: lightColors.accent, fontFamily: fonts.medium, fontSize: 12 },
});
