import type { ReactNode } from 'react';
import type { FieldBinding } from '../../forms/field-frame';
import { SwitchField } from '../../forms/switch-field';

/** Sets `RunRequest.isForCompany`. */
export function CompanyFlightSwitch(props: FieldBinding<boolean>): ReactNode {
  return (
    <SwitchField
      label="Fly my drone for the company"
      hint="Adds the company's items and tags the flight."
      {...props}
    />
  );
}
