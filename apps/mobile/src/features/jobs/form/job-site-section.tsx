import { getSiteUpdate, type JobFormValues } from '@drone-pilot/domain/jobs/job-form';
import { createCoordinatesPlace } from '@drone-pilot/domain/search/coordinates';
import { formatPosition } from '@drone-pilot/domain/values/position';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { FieldFrame } from '../../../forms/field-frame';
import { TextField } from '../../../forms/text-field';
import type { RecordForm } from '../../../forms/use-record-form';
import { Button } from '../../../ui/controls/button';
import { Section } from '../../../ui/layout/section';
import { useSitePicker } from '../../search/site-picker-provider';

export function JobSiteSection({ form }: { form: RecordForm<JobFormValues> }): ReactNode {
  const openSitePicker = useSitePicker();
  const { value: position, error } = form.getFieldProps('position');

  function pickSite(): void {
    openSitePicker({
      initialPlace: position && createCoordinatesPlace(position),
      onPick: (site) => form.updateValues(getSiteUpdate(form.values, site)),
    });
  }

  return (
    <Section title="Site" detail={position ? formatPosition(position) : undefined} isPadded>
      <FieldFrame label="Takeoff point" error={error}>
        <Button
          variant="secondary"
          icon={MapPin}
          label={position ? 'Move the pin' : 'Pick the site'}
          onPress={pickSite}
        />
      </FieldFrame>
      <TextField label="Name" returnKeyType="next" {...form.getFieldProps('name')} />
      <TextField
        label="Address"
        hint="Only a label. The pin sets the position."
        autoCapitalize="words"
        returnKeyType="done"
        {...form.getFieldProps('address')}
      />
    </Section>
  );
}
