import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { BLANK_ITEM } from '@/domain/itemForm';
import { createNameKey } from '@/domain/text';
import type { MeasurementItem, MeasurementItemDefinition } from '@/domain/types';
import { t } from '@/locales';

const TEMPLATES: MeasurementItemDefinition[] = [
  { ...BLANK_ITEM, name: t('items.templates.plantHeight'), unit: 'cm', min: 0 },
  {
    ...BLANK_ITEM,
    name: t('items.templates.tillers'),
    unit: t('items.templates.perHill'),
    decimals: 0,
    min: 0,
  },
  { ...BLANK_ITEM, name: t('items.templates.spad'), min: 0, max: 100 },
  { ...BLANK_ITEM, name: t('items.templates.nitrogenRate'), unit: 'kg/ha', decimals: 0, min: 0 },
  { ...BLANK_ITEM, name: t('items.templates.sowingDate'), type: 'date' },
  { ...BLANK_ITEM, name: t('items.templates.transplantingDate'), type: 'date' },
  { ...BLANK_ITEM, name: t('items.templates.headingDate'), type: 'date' },
];

/** The common items that the user does not have yet. Each opens the prefilled form. */
export function ItemTemplates({ items }: { items: MeasurementItem[] }) {
  const navigation = useNavigation();
  const usedKeys = items.map(({ name }) => createNameKey(name));
  const templates = TEMPLATES.filter(({ name }) => !usedKeys.includes(createNameKey(name)));
  if (templates.length === 0) return null;

  return (
    <Column gap="md" style={styles.container}>
      <Text variant="overline" color="primaryText" role="heading" align="center">
        {t('items.commonItems')}
      </Text>
      <Row wraps gap="sm" style={styles.chips}>
        {templates.map((template) => (
          <Chip
            key={template.name}
            icon="plus"
            label={template.name}
            onPress={() => navigation.navigate('MeasurementItemEdit', { template })}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  chips: { justifyContent: 'center' },
});
