import type { ChecklistItem, SectionKey } from './checklist-template';
import { RISK_ACCEPTANCE_ITEM_KEY } from './risk';

/** The items of every aircraft type. Increment TEMPLATE_VERSION with any change. */
export const COMMON_ITEMS: Record<SectionKey, ChecklistItem[]> = {
  visual: [
    {
      key: 'airframe',
      text: 'Airframe and landing gear undamaged, fasteners tight',
      regulation: '107.15',
    },
    {
      key: 'sensors',
      text: 'Camera, sensors and antennas clean and uncovered',
      regulation: '107.15',
    },
    {
      key: 'payload',
      text: 'Payload secure and within weight and balance limits',
      regulation: '107.49(e)',
    },
    {
      key: 'documents',
      text: 'Registration marked; certificate or TRUST proof and ID with you',
      regulation: '107.7',
    },
  ],
  controls: [
    {
      key: 'control-link',
      text: 'Control and video links strong; sticks respond correctly',
      regulation: '107.49(c)',
    },
    {
      key: 'navigation',
      text: 'GPS locked; no compass, IMU or firmware warnings',
      regulation: '107.15',
    },
    { key: 'failsafe', text: 'Home point, return altitude and lost-link action set' },
    {
      key: 'remote-id',
      text: 'Remote ID broadcasting, or flying inside a FRIA',
      regulation: 'Part 89',
    },
  ],
  battery: [
    {
      key: 'battery-condition',
      text: 'Batteries latched, with no swelling, damage or unusual heat',
      regulation: '107.15',
    },
    {
      key: 'aircraft-power',
      text: 'Enough power for the whole flight plus a reserve',
      regulation: '107.49(d)',
    },
    {
      key: 'controller-power',
      text: 'Controller and display charged; low-battery alerts set',
      regulation: '107.49(d)',
    },
  ],
  environment: [
    {
      key: 'weather',
      text: 'Wind, gusts, temperature and precipitation within limits',
      regulation: '107.49(a)',
    },
    {
      key: 'visibility',
      text: 'Visibility 3 SM; can stay 500 ft below and 2,000 ft from clouds',
      regulation: '107.51',
    },
    {
      key: 'airspace',
      text: 'Airspace, altitude limit, TFRs and NOTAMs checked; authorization held if needed',
      regulation: '107.41, 107.47, 107.49(a)',
    },
    {
      key: 'site',
      text: 'People, property, wires and other ground hazards located',
      regulation: '107.49(a)',
    },
    {
      key: 'over-people',
      text: 'No flight over people or moving vehicles unless the aircraft is eligible',
      regulation: '107.39, 107.49(f)',
    },
    {
      key: 'lighting',
      text: 'Sunset to sunrise: anti-collision light visible for 3 SM',
      regulation: '107.29',
    },
  ],
  crew: [
    {
      key: 'roles',
      text: 'Remote PIC named; everyone knows their role',
      regulation: '107.19, 107.49(b)',
    },
    {
      key: 'conditions',
      text: 'Flight plan, operating conditions and hazards briefed',
      regulation: '107.49(b)',
    },
    {
      key: 'emergencies',
      text: 'Emergency and contingency plans briefed: lost link, flyaway, injury',
      regulation: '107.49(b)',
    },
    {
      key: 'line-of-sight',
      text: 'Line of sight, observer calls and yielding to aircraft agreed',
      regulation: '107.31, 107.33, 107.37',
    },
  ],
  risk: [
    { key: 'mitigations', text: 'Main hazards mitigated; alternate landing area chosen' },
    {
      key: RISK_ACCEPTANCE_ITEM_KEY,
      text: 'The remaining risk is acceptable',
      regulation: '107.19',
    },
  ],
  imsafe: [
    { key: 'illness', text: 'Illness: no symptoms that could affect flying', regulation: '107.17' },
    {
      key: 'medication',
      text: 'Medication: nothing that impairs judgment or reactions',
      regulation: '107.27',
    },
    { key: 'stress', text: 'Stress: able to focus, with no pressure to fly' },
    {
      key: 'alcohol',
      text: 'Alcohol: none in the last 8 hours, and no after-effects',
      regulation: '107.27, 91.17',
    },
    { key: 'fatigue', text: 'Fatigue: rested and alert', regulation: '107.17' },
    { key: 'eating', text: 'Eating and emotion: fed, hydrated and calm' },
  ],
};
