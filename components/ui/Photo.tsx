import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/tokens';
import { getThumbnailPath } from '@/domain/photos';
import { useRuntime } from '@/hooks/useRuntime';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';

import { Icon } from './Icon';
import { Caption } from './Text';

interface PhotoProps {
  path: string;
  /** Lists show the thumbnail, so that they never decode a full photo. */
  source?: 'thumbnail' | 'full';
  fit?: 'cover' | 'contain';
  /** Keeps every pixel of the file, for a photo that can be zoomed. */
  isZoomable?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function Photo({
  path,
  source = 'thumbnail',
  fit = 'cover',
  isZoomable = false,
  style,
  children,
}: PhotoProps) {
  const styles = useStyles();
  const { documentFiles } = useRuntime();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = useMemo(
    () => documentFiles.getUri(source === 'full' ? path : getThumbnailPath(path)),
    [documentFiles, path, source],
  );

  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        <View accessible role="img" aria-label={t('records.photoMissing')} style={styles.missing}>
          <Icon name="image-off-outline" size={28} color="textSecondary" />
          {source === 'full' && <Caption>{t('records.photoMissing')}</Caption>}
        </View>
      ) : (
        <Image
          testID="photo"
          source={{ uri }}
          recyclingKey={uri}
          contentFit={fit}
          cachePolicy="memory"
          allowDownscaling={!isZoomable}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radii.photo, backgroundColor: colors.surfaceMuted },
  missing: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
}));
