import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/tokens';
import { getLocalDate, getLocalTime } from '@/domain/dates';
import type { RecordSummary } from '@/domain/types';
import { joinDetails } from '@/hooks/formatter';
import { useLayout } from '@/hooks/useLayout';
import { useFormatter } from '@/hooks/useSettings';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';

export function LastRecordCard({ record }: { record: RecordSummary }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { formatRelativeDate } = useFormatter();
  const date = formatRelativeDate(getLocalDate(record.capturedAt));
  const details = joinDetails([record.fieldLabel, `${date}, ${getLocalTime(record.capturedAt)}`]);

  return (
    <HeroCard style={!isCompact && styles.horizontal}>
      <Touchable
        aria-label={`${t('folders.openLastRecord')}, ${record.folderName}, ${details}`}
        onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
        style={[styles.record, !isCompact && styles.fill]}
      >
        <Photo path={record.photoPath} style={[styles.photo, !isCompact && styles.largePhoto]} />
        <Column fills>
          <Text variant="overline" color="onPrimaryAccent">
            {t('folders.lastRecord')}
          </Text>
          <Text variant={isCompact ? 'heading' : 'title'} color="onPrimary" numberOfLines={2}>
            {record.folderName}
          </Text>
          <Text variant="caption" color="onPrimaryMuted" numberOfLines={2}>
            {details}
          </Text>
        </Column>
      </Touchable>
      <Button
        variant="accent"
        icon="camera-outline"
        label={t('records.new')}
        onPress={() =>
          navigation.navigate('Capture', { folderId: record.folderId, fieldLabel: null })
        }
      />
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  horizontal: { flexDirection: 'row', alignItems: 'center', padding: spacing.xxl },
  record: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  fill: { flex: 1 },
  photo: {
    width: 64,
    height: 64,
    borderRadius: radii.row,
    backgroundColor: colors.onPrimarySurface,
  },
  largePhoto: { width: 84, height: 84 },
}));
