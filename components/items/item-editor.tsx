import type { Item } from '@traklin/domain/items/records';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PictureField } from '@/components/files/picture-field';
import { ProjectField } from '@/components/projects/project-field';
import { RoomField } from '@/components/rooms/room-field';
import { FormPage } from '@/components/ui/form-page';
import { TextField } from '@/components/ui/text-field';
import { useSaveItem } from '@/hooks/items/use-save-item';
import { useStudio } from '@/hooks/use-account';
import { useRecord } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { useZodForm } from '@/hooks/use-zod-form';
import {
  itemFormSchema,
  NEW_ITEM_DEFAULTS,
  type ItemFormDefaults,
  type ItemFormValues,
} from '@/lib/items/item-form';
import { goBack } from '@/lib/navigation/go-back';

import { AddAnotherFooter } from './add-another-footer';
import { DeleteItemButton } from './delete-item-button';
import { ItemApprovalFields } from './item-approval-fields';
import { ItemDetailFields } from './item-detail-fields';
import { ItemFormTotal, ItemPriceFields } from './item-price-fields';
import { RejectionNotice } from './rejection-notice';
import { VendorField } from './vendor-field';

interface ItemEditorProps {
  /** The item as it was when the editor opened. Without it, the editor creates an item. */
  item?: Item;
  /** Initial values that replace those of `item` or of a new item. */
  prefill?: ItemFormDefaults;
  isProjectEditable?: boolean;
  /** Shown above the fields. */
  notice?: ReactNode;
  /** Replaces the return to the previous screen after a save. */
  onSaved?: (item: Pick<Item, 'id' | 'projectId'>) => void;
  /** Adds the "Save and add another" button, and is called after that button's save. */
  onAddAnother?: (savedValues: ItemFormValues) => void;
}

export function ItemEditor({
  item,
  prefill,
  isProjectEditable,
  notice,
  onSaved = goBack,
  onAddAnother,
}: ItemEditorProps) {
  const { t } = useTranslation();
  const studio = useStudio();
  const saveItem = useSaveItem(item);
  const defaultValues = {
    ...NEW_ITEM_DEFAULTS,
    currency: studio.defaultCurrency,
    ...item,
    picture: item?.imageFileId ? { fileId: item.imageFileId } : null,
    ...prefill,
  };
  const form = useZodForm(itemFormSchema, defaultValues as ItemFormValues);
  const { control } = form;
  const [projectId, status] = useWatch({ control, name: ['projectId', 'status'] });
  const fixedProject = useRecord('projects', isProjectEditable ? null : defaultValues.projectId);
  const isSubmission = status === 'awaiting_approval' && status !== item?.status;

  async function handleSubmit(values: ItemFormValues) {
    const id = await saveItem(values);
    if (id) onSaved({ id, projectId: values.projectId });
    return id !== null;
  }

  const addAnotherSubmission = useSubmit(form, async (values) => {
    if (await saveItem(values)) onAddAnother?.(values);
  });

  const footer = onAddAnother ? (
    <AddAnotherFooter control={control} submission={addAnotherSubmission} />
  ) : (
    <ItemFormTotal control={control} />
  );

  return (
    <FormPage
      title={t(item ? 'items.edit' : 'items.new')}
      subtitle={fixedProject?.name}
      actions={item && <DeleteItemButton item={item} onDeleted={() => form.reset()} />}
      form={form}
      submitLabel={isSubmission ? t('items.reapproval.submit') : undefined}
      footer={footer}
      onSubmit={handleSubmit}
    >
      {notice}
      {item && <RejectionNotice item={item} />}
      <ItemPictureField control={control} />
      <TextField
        control={control}
        name="name"
        label={t('items.fields.name')}
        autoFocus={defaultValues.name === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('vendor')}
      />
      {!fixedProject && (
        <ProjectField
          control={control}
          name="projectId"
          onChange={() => form.setValue('roomId', '')}
        />
      )}
      <RoomField control={control} name="roomId" label={t('rooms.room')} projectId={projectId} />
      <VendorField control={control} onComplete={() => form.setFocus('unitPriceMinor')} />
      <ItemPriceFields control={control} />
      <ItemApprovalFields control={control} item={item} />
      <ItemDetailFields control={control} orderedAt={item?.orderedAt ?? null} />
    </FormPage>
  );
}

function ItemPictureField({ control }: { control: Control<ItemFormValues> }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'picture' }).field;
  return <PictureField label={t('items.fields.picture')} value={value} onChange={onChange} />;
}
