export { CustomItemsScreen as default } from '../../features/custom-items/custom-items-screen';
