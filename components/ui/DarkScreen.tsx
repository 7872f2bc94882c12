import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/useTheme';

/** The frame of the camera and the photo viewers, which are dark in both themes. */
export function DarkScreen({ children, style }: Pick<ViewProps, 'children' | 'style'>) {
  const styles = useStyles();
  return (
    <SafeAreaView style={[styles.screen, style]}>
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.camera },
}));
