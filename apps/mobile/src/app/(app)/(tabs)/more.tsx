import { memo } from 'react';
import { MoreScreen } from '../../../features/more/more-screen';

export default memo(MoreScreen);
