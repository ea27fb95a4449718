import type { AnswerResult } from '@drone-pilot/domain/checklists/checklist-run';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/theme';

export const ANSWER_DISPLAY: Record<AnswerResult, { tone: Tone; icon: IconComponent }> = {
  pass: { tone: 'success', icon: Check },
  fail: { tone: 'danger', icon: X },
  na: { tone: 'neutral', icon: Minus },
};
