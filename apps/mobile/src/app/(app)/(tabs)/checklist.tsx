import { memo } from 'react';
import { ChecklistPickerScreen } from '../../../features/checklists/checklist-picker-screen';

export default memo(ChecklistPickerScreen);
