export { ServiceEntryScreen as default } from '../../../features/maintenance/service-entry-screen';
