import type { DroneType } from '../fleet/drone';
import type { ChecklistItem, SectionKey } from './checklist-template';

const PROPELLERS: ChecklistItem = {
  key: 'propellers',
  text: 'Propellers undamaged, locked and on the right motors',
  regulation: '107.15',
};
const MOTORS: ChecklistItem = { key: 'motors', text: 'Motors turn freely, with no grit or play' };
const ARMS: ChecklistItem = {
  key: 'arms',
  text: 'Arms unfolded and locked, with no cracks',
  regulation: '107.15',
};

const WING_INSPECTION_ITEMS: ChecklistItem[] = [
  {
    key: 'control-surfaces',
    text: 'Wings locked; control surfaces, hinges and linkages sound',
    regulation: '107.15',
  },
  { key: 'center-of-gravity', text: 'Center of gravity within range as loaded' },
];

const WING_CONTROL_ITEMS: ChecklistItem[] = [
  {
    key: 'surface-travel',
    text: 'Control surfaces move fully and in the right direction',
    regulation: '107.49(c)',
  },
  { key: 'pitot', text: 'Pitot uncovered and unblocked; airspeed reading responds' },
];

/** The items that each aircraft type adds. Increment TEMPLATE_VERSION with any change. */
export const AIRCRAFT_ITEMS: Record<DroneType, Partial<Record<SectionKey, ChecklistItem[]>>> = {
  multirotor: {
    visual: [ARMS, PROPELLERS, MOTORS],
    controls: [{ key: 'motor-start', text: 'All motors start together and idle smoothly' }],
  },
  fixedWing: {
    visual: [...WING_INSPECTION_ITEMS, PROPELLERS],
    controls: WING_CONTROL_ITEMS,
    environment: [
      { key: 'launch', text: 'Launch path into the wind and unobstructed; launcher ready' },
      { key: 'recovery', text: 'Approach and recovery area long enough and unobstructed' },
    ],
  },
  vtol: {
    visual: [
      ...WING_INSPECTION_ITEMS,
      ARMS,
      PROPELLERS,
      {
        key: 'transition-mechanism',
        text: 'Transition mechanism moves fully and locks',
        regulation: '107.15',
      },
    ],
    controls: [
      ...WING_CONTROL_ITEMS,
      {
        key: 'transition-mode',
        text: 'Hover mode selected; transition altitude, airspeed and abort set',
      },
    ],
    environment: [
      { key: 'transition-path', text: 'Transition paths into the wind and unobstructed' },
    ],
  },
  singleRotor: {
    visual: [
      {
        key: 'rotor-blades',
        text: 'Main and tail blades undamaged, grips evenly tight',
        regulation: '107.15',
      },
      {
        key: 'rotor-head',
        text: 'Rotor head, links and main shaft secure, with no play',
        regulation: '107.15',
      },
      { key: 'tail-drive', text: 'Tail drive belt or shaft and gears sound', regulation: '107.15' },
    ],
    controls: [
      {
        key: 'swashplate',
        text: 'Swashplate level; follows cyclic and collective',
        regulation: '107.49(c)',
      },
      { key: 'tail-pitch', text: 'Tail pitch and gyro correct in the right direction' },
      { key: 'throttle-hold', text: 'Throttle hold works' },
    ],
  },
};
