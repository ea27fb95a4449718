export { LinkedRunScreen as default } from '../../../features/checklists/run-screen';
