import { describeIncidentDifferences } from '@drone-pilot/domain/incidents/incident-details';
import {
  convertIncidentToForm,
  getFormReportStatus,
  parseIncidentForm,
  type IncidentFormValues,
} from '@drone-pilot/domain/incidents/incident-form';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OptionalDateTimeField } from '../../forms/date-field';
import { EarlierVersionsSection } from '../../forms/earlier-versions-section';
import { RecordFormScreen } from '../../forms/record-form-screen';
import { SwitchField } from '../../forms/switch-field';
import { IdentifierField } from '../../forms/text-field';
import { useRecordForm, type FormDraft } from '../../forms/use-record-form';
import { Section } from '../../ui/layout/section';
import { Notice } from '../../ui/status/notice';
import { useCurrentDate } from '../../ui/use-current-time';
import { EventSections } from './event-sections';
import { HarmSections } from './harm-sections';
import { REPORT_TONES } from './report-tones';

interface IncidentFormProps {
  /** Undefined for a new incident. */
  recordId: string | undefined;
  draft: FormDraft;
  initialValues: IncidentFormValues;
}

export function IncidentForm({ recordId, draft, initialValues }: IncidentFormProps): ReactNode {
  const currentDate = useCurrentDate();
  const form = useRecordForm({
    recordType: 'incident',
    recordId,
    draft,
    initialValues,
    convertFields: convertIncidentToForm,
    parseValues: (values) => parseIncidentForm(values, currentDate),
    onCommit: router.back,
  });
  const { state, text } = getFormReportStatus(form.values, currentDate);

  return (
    <RecordFormScreen
      title={recordId ? 'Edit incident' : 'New incident'}
      form={form}
      summary={<Notice tone={REPORT_TONES[state]} message={text} />}
    >
      <EventSections form={form} />
      <HarmSections form={form} />
      <Section title="FAA report" isPadded>
        <SwitchField
          label="Not a Part 107 flight"
          hint="A recreational flight that breaks any recreational rule counts as Part 107."
          {...form.getFieldProps('isOutsidePart107')}
        />
        <OptionalDateTimeField
          mode="date"
          label="Report filed on"
          hint="Leave it empty until you have filed."
          {...form.getFieldProps('reportFiledDate')}
        />
        <IdentifierField
          label="FAA reference"
          hint="Optional"
          returnKeyType="done"
          {...form.getFieldProps('reportReference')}
        />
      </Section>
      {recordId !== undefined && (
        <EarlierVersionsSection
          recordType="incident"
          entryId={recordId}
          form={form}
          convertFields={convertIncidentToForm}
          describeDifferences={describeIncidentDifferences}
        />
      )}
    </RecordFormScreen>
  );
}
