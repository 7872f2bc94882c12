import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MeasurementSheet } from '@/components/comparison/ChoiceSheets';
import { getMeasurementTitle } from '@/components/comparison/comparisonText';
import { Chip } from '@/components/ui/Chip';
import { List } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Stack';
import { Caption } from '@/components/ui/Text';
import { spacing } from '@/constants/tokens';
import type { FieldSummary } from '@/domain/types';
import { useTimelineMeasurement } from '@/hooks/useComparison';
import { useContentPadding } from '@/hooks/useLayout';
import { t } from '@/locales';

import { FieldMenu } from './FieldMenu';
import { TimelineGroup } from './TimelineGroup';

const GROUP_HEIGHT = 200;

interface TimelineProps {
  folderId: string;
  fields: FieldSummary[];
  selectedField: FieldSummary | null;
}

export function Timeline({ folderId, fields, selectedField }: TimelineProps) {
  const padding = useContentPadding();
  const [measurementId, setMeasurementId] = useState<string | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const [menuField, setMenuField] = useState<FieldSummary | null>(null);
  const choiceQuery = useTimelineMeasurement(folderId, measurementId);
  if (!choiceQuery.data) return <QueryState queries={[choiceQuery]} rowHeight={GROUP_HEIGHT} />;

  const { measurement } = choiceQuery.data;
  return (
    <>
      <List
        data={selectedField ? [selectedField] : fields}
        keyExtractor={({ id }) => String(id)}
        contentContainerStyle={padding}
        drawDistance={GROUP_HEIGHT / 2}
        ListHeaderComponent={
          measurement && (
            <Row wraps gap="sm" style={styles.header}>
              <Chip
                icon="ruler"
                trailingIcon="chevron-down"
                label={getMeasurementTitle(measurement)}
                accessibilityLabel={`${t('comparison.measurement')}, ${getMeasurementTitle(measurement)}`}
                onPress={() => setIsChoosing(true)}
              />
              {measurement.source === 'estimate' && (
                <Caption color="warning">{t('estimates.warning')}</Caption>
              )}
            </Row>
          )
        }
        renderItem={({ item: field }) => (
          <TimelineGroup
            field={field}
            measurement={measurement}
            onOpenMenu={() => setMenuField(field)}
          />
        )}
      />
      {isChoosing && (
        <MeasurementSheet
          {...choiceQuery.data}
          onChange={setMeasurementId}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {menuField && (
        <FieldMenu field={menuField} folderFields={fields} onClose={() => setMenuField(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
