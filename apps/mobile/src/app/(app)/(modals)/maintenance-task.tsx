export { TaskScreen as default } from '../../../features/maintenance/task-screen';
