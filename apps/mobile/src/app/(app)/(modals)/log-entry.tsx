export { LogEntryScreen as default } from '../../../features/log-entry/log-entry-screen';
