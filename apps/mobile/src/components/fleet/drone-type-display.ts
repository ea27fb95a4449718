import { DRONE_TYPE_LABELS, DRONE_TYPES, type DroneType } from '@drone-pilot/domain/fleet/drone';
import Drone from 'lucide-react-native/icons/drone';
import Helicopter from 'lucide-react-native/icons/helicopter';
import Plane from 'lucide-react-native/icons/plane';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import type { IconComponent } from '../../ui/icon';
import { createOptions } from '../../ui/controls/options';

export const DRONE_TYPE_OPTIONS = createOptions(DRONE_TYPES, DRONE_TYPE_LABELS);

export const DRONE_TYPE_ICONS: Record<DroneType, IconComponent> = {
  multirotor: Drone,
  fixedWing: Plane,
  vtol: PlaneTakeoff,
  singleRotor: Helicopter,
};
