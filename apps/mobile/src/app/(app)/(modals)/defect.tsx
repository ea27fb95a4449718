export { DefectScreen as default } from '../../../features/maintenance/defect-screen';
