export { TabLayout as default } from '../../../navigation/tab-layout';
