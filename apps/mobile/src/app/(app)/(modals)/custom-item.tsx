export { CustomItemScreen as default } from '../../../features/custom-items/custom-item-screen';
