export { DataCreditsScreen as default } from '../../features/settings/data-credits-screen';
