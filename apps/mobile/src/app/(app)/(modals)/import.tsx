export { ImportScreen as default } from '../../../features/logbook-import/import-screen';
