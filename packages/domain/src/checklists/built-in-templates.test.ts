import { describe, expect, it } from 'vitest';
import { DRONE_TYPES } from '../fleet/drone';
import { getBuiltInTemplate } from './built-in-templates';
import { listItems } from './run-progress';

describe.each(DRONE_TYPES)('the %s template', (aircraftType) => {
  const template = getBuiltInTemplate(aircraftType);
  const items = listItems(template);

  it('has the seven sections in order', () => {
    expect(template.sections.map((section) => section.title)).toEqual([
      'Visual inspection',
      'Controls',
      'Battery',
      'Environment',
      'Crew briefing',
      'Risk assessment',
      'IMSAFE',
    ]);
  });

  it('has 30 to 40 items', () => {
    expect(items.length).toSatisfy((itemCount) => itemCount >= 30 && itemCount <= 40);
  });

  it('has unique item keys', () => {
    expect(new Set(items.map((item) => item.key)).size).toBe(items.length);
  });

  it.each(['a', 'b', 'c', 'd', 'e', 'f'])('covers 107.49(%s)', (paragraph) => {
    expect(items.map((item) => item.regulation).join()).toContain(`107.49(${paragraph})`);
  });
});
