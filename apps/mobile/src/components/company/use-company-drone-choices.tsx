import type { FlyableDrone } from '@drone-pilot/domain/company/flyable-drone';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';

const COLLAPSED_DRONE_COUNT = 6;

/** Returns the company aircraft that a picker shows, and the button that reveals any others. */
export function useCompanyDroneChoices(
  drones: FlyableDrone[],
  selectedId: string | null | undefined,
): { companyDrones: FlyableDrone[]; expandButton: ReactNode } {
  const [isExpanded, setIsExpanded] = useState(false);
  const allDrones = drones.filter((drone) => drone.company);
  const companyDrones = allDrones.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_DRONE_COUNT || id === selectedId,
  );
  const expandButton = companyDrones.length < allDrones.length && (
    <Button
      variant="plain"
      label={`Show all ${allDrones.length} company drones`}
      onPress={() => setIsExpanded(true)}
    />
  );
  return { companyDrones, expandButton };
}
