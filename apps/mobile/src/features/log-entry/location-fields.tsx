import type { FlightLogFormValues } from '@drone-pilot/domain/logbook/flight-log-form';
import { useState, type ReactNode } from 'react';
import { TextField } from '../../forms/text-field';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';
import { Notice } from '../../ui/status/notice';
import { PositionField, type NamedPosition } from '../location/position-field';
import type { LogSectionProps } from './log-section-props';

type SiteDetails = Partial<Pick<FlightLogFormValues, 'lat' | 'lon' | 'jobReference'>>;

const NO_POSITION = { lat: null, lon: null };

function hasSamePosition(values: FlightLogFormValues, source: FlightLogFormValues): boolean {
  return values.lat !== null && values.lat === source.lat && values.lon === source.lon;
}

/** Returns the coordinates and the job reference that `values` still has from `source`. */
function pickCopiedDetails(values: FlightLogFormValues, source: FlightLogFormValues): SiteDetails {
  const { lat, lon, jobReference } = values;
  return {
    ...(hasSamePosition(values, source) && { lat, lon }),
    ...(jobReference !== '' && jobReference === source.jobReference && { jobReference }),
  };
}

function describeDetails(details: SiteDetails): string {
  const names = ['lat' in details && 'coordinates', 'jobReference' in details && 'job reference'];
  return names.filter(Boolean).join(' and ');
}

export interface LocationFieldsProps extends LogSectionProps {
  /** The values that a new entry copied from an earlier flight, or null. */
  copiedValues: FlightLogFormValues | null;
}

/**
 * The location's name and coordinates. Changing the name removes the details that were copied with
 * it. Coordinates that were recorded for this flight stay, with a caution.
 */
export function LocationFields({ form, copiedValues }: LocationFieldsProps): ReactNode {
  const { lat, lon, locationName } = form.values;
  const [initialValues] = useState(form.values);
  /** Null until the name is first changed. */
  const [removedDetails, setRemovedDetails] = useState<SiteDetails | null>(null);
  const removedText = removedDetails ? describeDetails(removedDetails) : '';
  const isRenamed = !locationName.includes(initialValues.locationName);
  const needsCaution = isRenamed && hasSamePosition(form.values, initialValues);

  function changeName(text: string): void {
    if (!copiedValues || removedDetails) return form.updateValues({ locationName: text });
    const details = pickCopiedDetails(form.values, copiedValues);
    setRemovedDetails(details);
    form.updateValues({
      locationName: text,
      ...('lat' in details && NO_POSITION),
      ...('jobReference' in details && { jobReference: '' }),
    });
  }

  function restoreDetails(): void {
    form.updateValues({ ...removedDetails });
    setRemovedDetails({});
  }

  /** A name that the pilot has typed is kept. */
  function fillLocation({ position, placeName }: NamedPosition): void {
    form.updateValues({ ...position, locationName: locationName || (placeName ?? '') });
  }

  return (
    <>
      <TextField
        label="Location"
        autoCapitalize="words"
        returnKeyType="next"
        {...form.getFieldProps('locationName')}
        onChange={changeName}
      />
      {removedText !== '' && (
        <Notice
          tone="accent"
          message={`Removed the ${removedText} of the earlier location.`}
          action={{ label: 'Undo', onPress: restoreDetails }}
        />
      )}
      {needsCaution && (
        <Notice
          tone="warning"
          message={`The coordinates are still those of “${initialValues.locationName}”. Remove them if you flew elsewhere.`}
        />
      )}
      <PositionField
        value={lat !== null && lon !== null ? { lat, lon } : null}
        onLocate={fillLocation}
        onRemove={() => form.updateValues(NO_POSITION)}
      />
      <DoubleTapGuard key={removedText} />
    </>
  );
}
