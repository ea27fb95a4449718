import { memo } from 'react';
import { getDeferredScreen } from '../../../navigation/screen-loader';

export default memo(getDeferredScreen('MoreScreen'));
