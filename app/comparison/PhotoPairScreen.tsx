import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoPane, RootScreenProps } from '@/components/navigation/routes';
import { IconButton } from '@/components/ui/Button';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ZoomablePhoto } from '@/components/ui/ZoomablePhoto';
import { spacing } from '@/constants/tokens';
import { joinDetails } from '@/hooks/formatter';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

function Pane({ pane: { title, photos } }: { pane: PhotoPane }) {
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);
  const photo = photos[index];
  if (!photo) return null;

  const position =
    photos.length > 1 &&
    t('comparison.photoPosition', { position: index + 1, total: photos.length });
  return (
    <Column fills>
      <Row gap="xs" style={styles.caption}>
        <Column fills>
          <Text variant="strong" color="onCamera" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="accent" numberOfLines={1}>
            {joinDetails([photo.caption, position])}
          </Text>
        </Column>
        {position && (
          <IconButton
            variant="overlay"
            icon="chevron-right"
            label={t('comparison.nextPhoto')}
            onPress={() => setIndex((index + 1) % photos.length)}
          />
        )}
        <IconButton
          variant="overlay"
          icon="text-box-outline"
          label={t('comparison.openRecord')}
          onPress={() => navigation.navigate('RecordDetail', { recordId: photo.recordId })}
        />
      </Row>
      <ZoomablePhoto key={photo.path} path={photo.path} />
    </Column>
  );
}

export function PhotoPairScreen({ navigation, route }: RootScreenProps<'PhotoPair'>) {
  const { width, height } = useLayout();
  return (
    <DarkScreen>
      <Row gap="xs" style={styles.header}>
        <IconButton
          icon="close"
          variant="overlay"
          label={t('actions.close')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="heading" role="heading" color="onCamera">
          {t('comparison.sideBySide')}
        </Text>
      </Row>
      <Column fills gap="sm" style={width > height && styles.sideBySide}>
        {route.params.panes.map((pane, index) => (
          <Pane key={index} pane={pane} />
        ))}
      </Column>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.xs },
  sideBySide: { flexDirection: 'row' },
  caption: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs },
});
