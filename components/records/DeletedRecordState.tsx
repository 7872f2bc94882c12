import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/locales';

export function DeletedRecordState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trash-can-outline"
      title={t('records.goneTitle')}
      message={t('records.goneMessage')}
    >
      <Button variant="primary" label={t('actions.close')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
