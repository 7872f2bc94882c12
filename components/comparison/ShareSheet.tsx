import { useRef } from 'react';
import { View } from 'react-native';
import type Svg from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Caption } from '@/components/ui/Text';
import { radii } from '@/constants/tokens';
import type { Measurement } from '@/domain/comparison/choices';
import { serializeSeriesCsv } from '@/domain/export/seriesColumns';
import { describeError } from '@/hooks/errorMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSharing } from '@/hooks/useSharing';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';
import { writeSingleFile } from '@/services/export/exportFiles';
import { runWithTimeout } from '@/services/scheduling';

import { CHART_IMAGE_SIZE, ChartImage } from './chart/ChartImage';
import { getMeasurementName } from './comparisonText';
import type { ComparisonModel } from './useComparisonModel';

const RENDER_TIMEOUT_MS = 10_000;

async function renderPng(svg: Svg | null): Promise<Uint8Array> {
  const base64 = await runWithTimeout(
    RENDER_TIMEOUT_MS,
    () => new Promise<string>((resolve) => svg?.toDataURL(resolve)),
  );
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

interface ShareSheetProps {
  model: ComparisonModel;
  measurement: Measurement;
  onClose: () => void;
}

export function ShareSheet({ model, measurement, onClose }: ShareSheetProps) {
  const styles = useStyles();
  const runtime = useRuntime();
  const { anchorProps, shareFile } = useSharing();
  const imageRef = useRef<Svg>(null);
  const name = getMeasurementName(measurement);

  const sharing = useAsyncAction(async (extension: 'png' | 'csv') => {
    const bytes =
      extension === 'png'
        ? await renderPng(imageRef.current)
        : new TextEncoder().encode(
            serializeSeriesCsv(model.comparison.fieldSeries, { name, unit: measurement.unit }),
          );
    await shareFile(await writeSingleFile(runtime, { title: name, extension, bytes }));
  });

  return (
    <Dialog title={t('comparison.share.title')} placement="sheet" onClose={onClose}>
      <View aria-hidden style={styles.preview}>
        {/* iOS exports an SVG only at its mounted size, and Android only once it has been drawn.
            So the full-size image is mounted, and the preview covers it. */}
        <View style={styles.fullSizeImage}>
          <ChartImage
            ref={imageRef}
            model={model}
            measurement={measurement}
            size={CHART_IMAGE_SIZE}
          />
        </View>
        <View style={styles.scaledImage}>
          <ChartImage
            model={model}
            measurement={measurement}
            size={{ width: '100%', height: '100%' }}
          />
        </View>
      </View>
      {sharing.error !== null && <Notice tone="error" message={describeError(sharing.error)} />}
      <View {...anchorProps}>
        <Column gap="md">
          <Button
            variant="primary"
            icon="image-outline"
            label={t('comparison.share.image')}
            onPress={() => sharing.run('png')}
          />
          <Button
            icon="table"
            label={t('comparison.share.csv')}
            onPress={() => sharing.run('csv')}
          />
        </Column>
      </View>
      <Caption align="center">{t('comparison.share.csvHint')}</Caption>
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    aspectRatio: CHART_IMAGE_SIZE.width / CHART_IMAGE_SIZE.height,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  fullSizeImage: { position: 'absolute', ...CHART_IMAGE_SIZE },
  scaledImage: { position: 'absolute', inset: 0, backgroundColor: colors.onPrimary },
}));
