import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import type { CropRecord, MeasurementItem } from '@/domain/types';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

/** The record's values, those of inactive items included, and its notes. */
export function ValuesCard({ record, items }: { record: CropRecord; items: MeasurementItem[] }) {
  const { formatItemValue } = useFormatter();
  const rows = items.flatMap((item) => {
    const value = record.values[item.id];
    return value === undefined ? [] : { item, text: formatItemValue(value, item) };
  });

  return (
    <Card>
      <Heading>{t('records.measurements')}</Heading>
      {rows.length === 0 && <Text color="textSecondary">{t('records.noValues')}</Text>}
      {rows.map(({ item, text }, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <Row accessible aria-label={`${item.name}, ${text}`}>
            <Text style={styles.name}>{item.name}</Text>
            <Text variant="strong" align="right">
              {text}
            </Text>
          </Row>
        </Fragment>
      ))}
      {record.notes !== '' && (
        <>
          <Divider />
          <Column gap="xs">
            <Text variant="label">{t('records.notes')}</Text>
            <Text selectable>{record.notes}</Text>
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
