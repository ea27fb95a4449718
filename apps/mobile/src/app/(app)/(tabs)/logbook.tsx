export { LogbookScreen as default } from '../../../features/logbook/logbook-screen';
