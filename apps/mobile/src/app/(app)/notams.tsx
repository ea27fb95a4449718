export { NotamsScreen as default } from '../../features/notams/notams-screen';
