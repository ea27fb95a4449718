import { getDeferredScreen } from '../../../navigation/screen-loader';

export default getDeferredScreen('MoreScreen');
