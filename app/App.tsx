import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, FatalError } from '@/components/ui/FatalError';
import { useLaunch } from '@/hooks/useLaunch';
import { RuntimeContext } from '@/hooks/useRuntime';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/locales';
import type { Services } from '@/services/types';

import { AppShell } from './AppShell';

void preventAutoHideAsync();

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Poppins_700Bold,
  ...MaterialCommunityIcons.font,
};

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { state, relaunch } = useLaunch(services);
  const { background } = useColors();
  const isReady = state.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  // The window's own color shows during a rotation.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {state.status === 'failed' ? (
          <FatalError title={t('errors.launchTitle')} error={state.error} onRetry={relaunch} />
        ) : (
          <ErrorBoundary onRetry={relaunch}>
            <RuntimeContext value={state.runtime}>
              <QueryClientProvider client={state.queryClient}>
                <AppShell recoveredDraft={state.recoveredDraft} />
              </QueryClientProvider>
            </RuntimeContext>
          </ErrorBoundary>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
