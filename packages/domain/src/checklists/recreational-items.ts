import { RECREATIONAL_STATUTE } from '../briefing/citations';
import type { ChecklistItem, ChecklistTemplate } from './checklist-template';

/** By item key. Part 107 does not bind a recreational pilot, so no other item cites a rule. */
const RECREATIONAL_WORDING: Record<string, Partial<ChecklistItem>> = {
  documents: {
    text: 'TRUST proof with you; registered and marked if 250 g or more',
    regulation: `${RECREATIONAL_STATUTE}, Part 48`,
  },
  'remote-id': {
    text: 'If registration is required: Remote ID broadcasting, or flying inside a FRIA',
    regulation: 'Part 89',
  },
  visibility: {
    text: 'Visibility and clouds let you keep the drone in sight',
    regulation: RECREATIONAL_STATUTE,
  },
  airspace: { regulation: RECREATIONAL_STATUTE },
  'over-people': { text: 'Flight path stays away from people and moving vehicles' },
  lighting: {
    text: "At night: lights and procedures follow your community organization's guidelines",
    regulation: RECREATIONAL_STATUTE,
  },
  roles: { text: 'Everyone with you knows who is flying and who is watching' },
  emergencies: { text: 'You know what to do after a lost link, a flyaway or an injury' },
  'line-of-sight': {
    text: 'Flying only for fun, within line of sight, and giving way to all aircraft',
    regulation: RECREATIONAL_STATUTE,
  },
};

/** Returns the built-in `template` with the same sections and item keys, worded for 49 USC 44809. */
export function applyRecreationalWording(template: ChecklistTemplate): ChecklistTemplate {
  const sections = template.sections.map((section) => ({
    ...section,
    items: section.items.map(({ key, text }) => ({ key, text, ...RECREATIONAL_WORDING[key] })),
  }));
  return { ...template, sections };
}
