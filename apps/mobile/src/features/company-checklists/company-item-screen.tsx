import {
  createCustomItemForm,
  customItemFieldsSchema,
  type CustomItem,
  type CustomItemFields,
} from '@drone-pilot/domain/checklists/custom-item';
import { parseFormFields } from '@drone-pilot/domain/values/form';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { CustomItemFormFields } from '../../components/checklist/custom-item-form-fields';
import { Notice } from '../../ui/status/notice';
import {
  CompanyFormLoader,
  CompanyFormScreen,
  type CompanyFormSource,
} from '../company/forms/company-form-screen';
import { MemberGuard } from '../company/member-guard';
import { useCompanyRecordForm } from '../company/forms/use-company-record-form';

function CompanyItemForm({
  source,
  items,
}: {
  source: CompanyFormSource;
  items: CustomItem[];
}): ReactNode {
  const { clock } = useAppServices();
  const form = useCompanyRecordForm<'customItem', CustomItemFields>({
    ...source,
    recordType: 'customItem',
    existingRecords: items,
    initialValues:
      items.find(({ id }) => id === source.recordId) ??
      createCustomItemForm(clock.getCurrentTime()),
    parseValues: (values) => parseFormFields(customItemFieldsSchema, values),
  });
  return (
    <CompanyFormScreen
      recordName="company item"
      source={source}
      form={form}
      deletionMessage="It stays on the checklists that pilots have already started."
    >
      <CustomItemFormFields form={form} />
      {form.values.sectionKey === 'imsafe' && (
        <Notice
          tone="neutral"
          message="IMSAFE is private. Pilots will be asked this, but you won't see their answers."
        />
      )}
    </CompanyFormScreen>
  );
}

/** Edits the company item `id`, or adds one without that parameter. */
export function CompanyItemScreen(): ReactNode {
  return (
    <MemberGuard>
      {({ copy }) => (
        <CompanyFormLoader>
          {(source) => <CompanyItemForm source={source} items={copy.checklistItems} />}
        </CompanyFormLoader>
      )}
    </MemberGuard>
  );
}
