import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { EstimatePanel } from '@/components/estimates/EstimatePanel';
import { Photo } from '@/components/ui/Photo';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/tokens';
import type { CropRecord, MeasurementItem } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

import { LocationCard } from './LocationCard';
import { ValuesCard } from './ValuesCard';

const MAX_PHOTO_HEIGHT_RATIO = 0.6;

export function RecordOverview({
  record,
  items,
}: {
  record: CropRecord;
  items: MeasurementItem[];
}) {
  const navigation = useNavigation();
  const { isWide, height } = useLayout();
  const aspectRatio = record.photo.width / record.photo.height;

  const photo = (
    <Touchable
      aria-label={t('records.openPhoto')}
      style={[styles.photoFrame, { maxWidth: height * MAX_PHOTO_HEIGHT_RATIO * aspectRatio }]}
      onPress={() => navigation.navigate('PhotoViewer', { photoPath: record.photo.path })}
    >
      <Photo path={record.photo.path} source="full" style={[styles.photo, { aspectRatio }]} />
    </Touchable>
  );
  const location = <LocationCard record={record} />;
  const values = <ValuesCard record={record} items={items} />;
  const estimates = <EstimatePanel record={record} />;

  if (!isWide) {
    return (
      <ScrollContent>
        {photo}
        {values}
        {estimates}
        {location}
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <Row alignsTop gap="lg">
        <Column gap="lg" style={styles.photoColumn}>
          {photo}
          {location}
        </Column>
        <Column gap="lg" fills>
          {estimates}
          {values}
        </Column>
      </Row>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  photoFrame: { width: '100%', alignSelf: 'center' },
  photo: { borderRadius: radii.card },
  photoColumn: { flex: 1.42 },
});
