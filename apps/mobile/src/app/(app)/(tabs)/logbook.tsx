import { memo } from 'react';
import { LogbookScreen } from '../../../features/logbook/logbook-screen';

export default memo(LogbookScreen);
