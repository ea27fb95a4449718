import {
  createCustomItemForm,
  customItemFieldsSchema,
  type CustomItem,
  type CustomItemFields,
} from '@drone-pilot/domain/checklists/custom-item';
import { parseFormFields } from '@drone-pilot/domain/values/form';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { CustomItemFormFields } from '../../components/checklist/custom-item-form-fields';
import { DeleteRecordButton } from '../../forms/record-buttons';
import { RecordFormLoader } from '../../forms/record-form-loader';
import { RecordFormScreen } from '../../forms/record-form-screen';
import { useRecordForm, type FormDraft } from '../../forms/use-record-form';

function CustomItemForm({ item, draft }: { item: CustomItem | null; draft: FormDraft }): ReactNode {
  const { clock } = useAppServices();
  const initialValues: CustomItemFields = item ?? createCustomItemForm(clock.getCurrentTime());
  const form = useRecordForm({
    recordType: 'customItem',
    recordId: item?.id,
    draft,
    initialValues,
    convertFields: (fields) => fields,
    parseValues: (values) => parseFormFields(customItemFieldsSchema, values),
    onCommit: router.back,
  });
  return (
    <RecordFormScreen title={item ? 'Edit item' : 'New item'} form={form}>
      <CustomItemFormFields form={form} />
      {item && (
        <DeleteRecordButton
          form={form}
          recordName="item"
          message="It stays on the checklists you have already started."
        />
      )}
    </RecordFormScreen>
  );
}

/** Edits the custom item `id`, or adds one without that parameter. */
export function CustomItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <RecordFormLoader recordType="customItem" recordId={id} draftKey={`custom-item:${id ?? 'new'}`}>
      {(item, draft) => <CustomItemForm item={item} draft={draft} />}
    </RecordFormLoader>
  );
}
