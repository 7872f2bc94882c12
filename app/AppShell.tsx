import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';

import { ResumeDraftDialog } from '@/components/records/ResumeDraftDialog';
import { Toast } from '@/components/ui/Toast';
import { createNavigationTheme, createPaperTheme } from '@/constants/libraryThemes';
import type { EditableDraft } from '@/domain/drafts';
import { createFormatter } from '@/hooks/formatter';
import { useRuntime } from '@/hooks/useRuntime';
import { FormatterContext, useSetting } from '@/hooks/useSettings';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/locales';

import { RootNavigator } from './RootNavigator';

/** The themed navigator. Paper's portal host lies inside it, so that dialogs can navigate. */
export function AppShell({ recoveredDraft }: { recoveredDraft: EditableDraft | null }) {
  const colors = useColors();
  const { decimalSeparator, clock } = useRuntime();
  const dateFormat = useSetting('dateFormat');
  const formatter = useMemo(
    () => createFormatter(dateFormat, decimalSeparator, clock),
    [dateFormat, decimalSeparator, clock],
  );
  const themes = useMemo(
    () => ({ navigation: createNavigationTheme(colors), paper: createPaperTheme(colors) }),
    [colors],
  );

  return (
    <FormatterContext value={formatter}>
      <NavigationContainer
        theme={themes.navigation}
        documentTitle={{ formatter: () => t('appName') }}
      >
        <PaperProvider theme={themes.paper}>
          <RootNavigator />
          {recoveredDraft && <ResumeDraftDialog draft={recoveredDraft} />}
          <Toast />
        </PaperProvider>
      </NavigationContainer>
    </FormatterContext>
  );
}
