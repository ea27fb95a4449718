import { expect, it } from 'vitest';
import { getBuiltInTemplate } from './built-in-templates';
import { addCustomItems } from './custom-item';

const CUSTOM_ITEM = {
  id: 'custom',
  aircraftType: 'vtol',
  sectionKey: 'risk',
  text: 'Insurance in force',
};

it('adds an item before the risk acceptance item', () => {
  const { sections } = addCustomItems(getBuiltInTemplate('vtol'), [CUSTOM_ITEM]);
  expect(sections.find(({ key }) => key === 'risk').items.map((item) => item.key)).toEqual([
    'mitigations',
    'custom',
    'risk-acceptance',
  ]);
});

it('ignores an item of another aircraft type', () => {
  const template = getBuiltInTemplate('multirotor');
  expect(addCustomItems(template, [CUSTOM_ITEM])).toEqual(template);
});
