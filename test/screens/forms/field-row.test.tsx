import { FieldRow } from '@drone-pilot/mobile/src/forms/field-frame';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

it('renders no cell for a false child', () => {
  render(
    <FieldRow>
      {false}
      <Text>Crew size</Text>
    </FieldRow>,
  );

  expect(screen.toJSON()).toHaveProperty('children.length', 1);
});
