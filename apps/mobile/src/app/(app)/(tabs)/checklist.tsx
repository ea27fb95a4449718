export { ChecklistPickerScreen as default } from '../../../features/checklists/checklist-picker-screen';
