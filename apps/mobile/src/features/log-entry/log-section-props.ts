import type { FlightLogFormValues } from '@drone-pilot/domain/logbook/flight-log-form';
import type { ValidatedForm } from '../../forms/use-validated-form';

/** The props of each section of the log entry form. */
export interface LogSectionProps {
  form: ValidatedForm<FlightLogFormValues>;
}
