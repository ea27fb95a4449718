import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import type { ImportFile } from './use-import-preview';

interface SheetChoiceStepProps {
  sheets: ImportFile[];
  onSelect: (sheet: ImportFile) => void;
  onCancel: () => void;
}

export function SheetChoiceStep({ sheets, onSelect, onCancel }: SheetChoiceStepProps): ReactNode {
  return (
    <Screen
      title="Choose a sheet"
      footer={<Button label="Cancel" variant="plain" onPress={onCancel} />}
    >
      <Text color="textMuted">
        This workbook has several sheets. Choose the one with your flights. To import another one
        afterward, choose the file again.
      </Text>
      <Section title="Sheets">
        {sheets.map((sheet) => (
          <ListRow key={sheet.id} title={sheet.sheetName} onPress={() => onSelect(sheet)} />
        ))}
      </Section>
    </Screen>
  );
}
