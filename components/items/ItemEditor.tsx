import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FormFailure } from '@/components/ui/FormFailure';
import { Screen, useMainActionStyle } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { createItemFormValues, parseItemForm, type ItemFormValues } from '@/domain/itemForm';
import type { MeasurementItem, MeasurementItemDefinition } from '@/domain/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteItem, useSaveItem } from '@/hooks/useItems';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuntime } from '@/hooks/useRuntime';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { t } from '@/locales';

import { ItemInputs } from './ItemInputs';

interface ItemEditorProps {
  /** Undefined for a new item. */
  itemId: string | undefined;
  initialItem: MeasurementItemDefinition;
  otherItems: MeasurementItem[];
  valueCount: number;
}

export function ItemEditor({ itemId, initialItem, otherItems, valueCount }: ItemEditorProps) {
  const navigation = useNavigation();
  const mainActionStyle = useMainActionStyle();
  const { decimalSeparator } = useRuntime();
  const form = useValidatedForm<ItemFormValues, MeasurementItemDefinition>(
    createItemFormValues(initialItem, decimalSeparator),
    (values) => parseItemForm(values, otherItems, decimalSeparator),
  );
  const guard = useLeaveGuard(form.formState.isDirty);
  const saveItem = useSaveItem(itemId);
  const deleteItem = useDeleteItem();
  const [isDeleting, setIsDeleting] = useState(false);

  const closeScreen = () => {
    guard.releaseGuard();
    navigation.goBack();
  };
  const saving = useAsyncAction(form.handleSubmit((item) => saveItem(item).then(closeScreen)));

  return (
    <Screen
      hasMaxWidth
      title={t(itemId ? 'items.editTitle' : 'items.add')}
      subtitle={t('items.title')}
      actions={
        itemId && (
          <IconButton
            icon="trash-can-outline"
            label={t('items.deleteAction')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      mainActions={
        <Button
          variant="primary"
          icon="check"
          label={t('actions.save')}
          isBusy={saving.isPending}
          style={mainActionStyle}
          onPress={saving.run}
        />
      }
    >
      <FormFailure control={form.control} saveError={saving.error} />
      <ScrollContent hasMaxWidth>
        <ItemInputs form={form} initialUnit={initialItem.unit} valueCount={valueCount} />
      </ScrollContent>
      {isDeleting && itemId && (
        <ConfirmDialog
          title={t('items.deleteTitle', { name: initialItem.name })}
          message={t('items.deleteMessage', { count: valueCount })}
          confirmLabel={t('actions.delete')}
          isDestructive
          onConfirm={() => deleteItem(itemId).then(closeScreen)}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
