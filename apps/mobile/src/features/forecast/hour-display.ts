import type {
  HourCause,
  HourRating,
  HourResult,
} from '@drone-pilot/domain/briefing/hourly/hour-rating';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from '../../ui/icon';

interface Display {
  label: string;
  icon: IconComponent;
}

const RATING_DISPLAYS: Record<HourRating, Display> = {
  good: { label: 'Good', icon: Check },
  partlyUnknown: { label: 'Partly unknown', icon: CircleQuestionMark },
  caution: { label: 'Caution', icon: TriangleAlert },
  night: { label: 'Dark', icon: Moon },
  unknown: { label: 'Unknown', icon: CircleQuestionMark },
  poor: { label: 'Poor', icon: X },
  restricted: { label: 'Restricted', icon: Ban },
};

const CAUSE_DISPLAYS: Record<HourCause, Display> = {
  thunder: { label: 'thunder', icon: Zap },
  wind: { label: 'wind', icon: Wind },
  precipitation: { label: 'rain or snow', icon: CloudRain },
  visibility: { label: 'visibility', icon: CloudFog },
  ceiling: { label: 'low cloud', icon: Cloud },
  temperature: { label: 'freezing', icon: Snowflake },
  tfr: { label: 'TFR', icon: Ban },
  event: { label: 'stadium event', icon: Ticket },
  area: { label: 'airspace or land', icon: Ban },
};

/** Returns text such as "Good" or "Poor: wind". */
export function describeHourResult({ rating, cause }: HourResult): string {
  const { label } = RATING_DISPLAYS[rating];
  return cause ? `${label}: ${CAUSE_DISPLAYS[cause].label}` : label;
}

export function getHourIcon({ rating, cause }: HourResult): IconComponent {
  return (cause ? CAUSE_DISPLAYS[cause] : RATING_DISPLAYS[rating]).icon;
}
