import type { ReportStatus } from '@drone-pilot/domain/incidents/safety-report';
import type { Tone } from '../../ui/theme';

export const REPORT_TONES: Record<ReportStatus['state'], Tone> = {
  required: 'danger',
  mayBeRequired: 'warning',
  notRequired: 'neutral',
  filed: 'success',
};
