export { RecentlyDeletedScreen as default } from '../../features/log-history/recently-deleted-screen';
