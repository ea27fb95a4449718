export { PastRunsScreen as default } from '../../../features/checklists/past-runs-screen';
