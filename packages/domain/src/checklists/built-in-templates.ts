import type { DroneType } from '../fleet/drone';
import { AIRCRAFT_ITEMS } from './aircraft-items';
import { SECTION_KEYS, SECTION_TITLES, type ChecklistTemplate } from './checklist-template';
import { COMMON_ITEMS } from './common-items';

const TEMPLATE_VERSION = 1;

export function getBuiltInTemplate(aircraftType: DroneType): ChecklistTemplate {
  return {
    id: `${aircraftType}-v${TEMPLATE_VERSION}`,
    aircraftType,
    version: TEMPLATE_VERSION,
    sections: SECTION_KEYS.map((key) => ({
      key,
      title: SECTION_TITLES[key],
      items: [...COMMON_ITEMS[key], ...(AIRCRAFT_ITEMS[aircraftType][key] ?? [])],
    })),
  };
}
