import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { listColumnNames, selectColumns, type ExportOptions } from '@/domain/export/recordColumns';
import { useItems } from '@/hooks/useItems';
import { t } from '@/locales';

/** The header row that `options` produce. */
export function ColumnsCard({ options }: { options: ExportOptions }) {
  const items = useItems().data;
  if (!items) return null;
  return (
    <Card>
      <Text variant="overline" color="primaryText" role="heading">
        {t('exporting.columns')}
      </Text>
      <Row wraps gap="sm">
        {listColumnNames(selectColumns(items, options)).map((name) => (
          <Tag key={name} tone="neutral" label={name} />
        ))}
      </Row>
    </Card>
  );
}
