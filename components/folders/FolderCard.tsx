import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { useCardSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Column } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/tokens';
import { getLocalDate } from '@/domain/dates';
import type { FolderSummary } from '@/domain/types';
import { joinDetails } from '@/hooks/formatter';
import { useFormatter } from '@/hooks/useSettings';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';

function FolderCover({ photoPaths: [newestPath, ...olderPaths] }: { photoPaths: string[] }) {
  const styles = useStyles();
  if (newestPath === undefined) {
    return (
      <View style={[styles.cover, styles.emptyCover]}>
        <Icon name="sprout-outline" size={48} color="primary" />
      </View>
    );
  }
  return (
    <View style={styles.cover}>
      <Photo path={newestPath} style={[styles.photo, styles.newestPhoto]} />
      {olderPaths.length > 0 && (
        <View style={styles.olderPhotos}>
          {olderPaths.map((path, index) => (
            <Photo key={index} path={path} style={styles.photo} />
          ))}
        </View>
      )}
    </View>
  );
}

interface FolderCardProps {
  folder: FolderSummary;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function FolderCard({ folder, onPress, onOpenMenu }: FolderCardProps) {
  const styles = useStyles();
  const { formatRelativeDate } = useFormatter();
  const details = joinDetails([
    t('counts.records', { count: folder.recordCount }),
    folder.lastCapturedAt && formatRelativeDate(getLocalDate(folder.lastCapturedAt)),
  ]);

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${folder.name}, ${details}`}
        onPress={onPress}
        style={[useCardSurface(), styles.card]}
      >
        <FolderCover photoPaths={folder.coverPhotoPaths} />
        <Column style={styles.text}>
          <Text variant="heading" numberOfLines={2}>
            {folder.name}
          </Text>
          <Caption>{details}</Caption>
        </Column>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        variant="plain"
        label={t('actions.moreFor', { name: folder.name })}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, padding: spacing.sm + 2 },
  cover: {
    flexDirection: 'row',
    gap: 3,
    height: 140,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  emptyCover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  photo: { flex: 1, borderRadius: 0 },
  newestPhoto: { flex: 2 },
  olderPhotos: { flex: 1, gap: 3 },
  text: {
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingRight: sizes.touchTarget - spacing.sm,
  },
  menuButton: { position: 'absolute', right: spacing.xs, bottom: spacing.lg },
}));
