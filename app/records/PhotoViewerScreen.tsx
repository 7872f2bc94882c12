import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/components/navigation/routes';
import { IconButton } from '@/components/ui/Button';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { Column } from '@/components/ui/Stack';
import { ZoomablePhoto } from '@/components/ui/ZoomablePhoto';
import { spacing } from '@/constants/tokens';
import { t } from '@/locales';

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  return (
    <DarkScreen>
      <Column fills>
        <ZoomablePhoto path={route.params.photoPath} />
        <IconButton
          icon="close"
          variant="overlay"
          label={t('actions.close')}
          onPress={() => navigation.goBack()}
          style={styles.close}
        />
      </Column>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', top: spacing.lg, left: spacing.lg },
});
