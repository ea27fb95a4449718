import { SECTION_KEYS, SECTION_TITLES } from '@drone-pilot/domain/checklists/checklist-template';
import {
  customItemFieldsSchema,
  type CustomItem,
  type CustomItemFields,
} from '@drone-pilot/domain/checklists/custom-item';
import { parseFormFields } from '@drone-pilot/domain/values/form';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { ChoiceField } from '../../forms/choice-field';
import { RecordFormLoader } from '../../forms/record-form-loader';
import { RecordFormScreen } from '../../forms/record-form-screen';
import { TextField } from '../../forms/text-field';
import { useRecordForm, type FormDraft } from '../../forms/use-record-form';
import { Button } from '../../ui/controls/button';
import { createOptions } from '../../ui/controls/options';
import { Section } from '../../ui/layout/section';
import { DRONE_TYPE_OPTIONS } from '../../components/fleet/drone-type-display';

const SECTION_OPTIONS = createOptions(SECTION_KEYS, SECTION_TITLES);

const DELETE_CONFIRMATION = {
  title: 'Delete this item?',
  message: 'It stays on the checklists you have already started.',
  confirmLabel: 'Delete',
};

function CustomItemForm({ item, draft }: { item: CustomItem | null; draft: FormDraft }): ReactNode {
  const createdAt = useAppServices().clock.getCurrentTime().toISOString();
  const initialValues: CustomItemFields = item ?? {
    aircraftType: 'multirotor',
    sectionKey: 'visual',
    text: '',
    createdAt,
  };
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
      <Section isPadded>
        <TextField label="What to check" multiline {...form.getFieldProps('text')} />
        <ChoiceField
          label="Aircraft type"
          options={DRONE_TYPE_OPTIONS}
          {...form.getFieldProps('aircraftType')}
        />
        <ChoiceField
          label="Section"
          options={SECTION_OPTIONS}
          {...form.getFieldProps('sectionKey')}
        />
      </Section>
      {item && (
        <Button
          variant="destructive"
          icon={Trash}
          label="Delete item"
          onPress={() => void form.confirmDeletion(DELETE_CONFIRMATION)}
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
