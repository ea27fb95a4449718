import { memo } from 'react';
import { MapScreen } from '../../../features/airspace/map-screen';

export default memo(MapScreen);
