export { RecentlyDeletedScreen as default } from '../../features/recently-deleted/recently-deleted-screen';
