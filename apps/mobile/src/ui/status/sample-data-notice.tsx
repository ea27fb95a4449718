import { SAMPLE_DATA_LABEL } from '@drone-pilot/domain/api/data-source';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { Notice } from './notice';

export function SampleDataNotice(): ReactNode {
  return <Notice tone="warning" icon={FlaskConical} message={SAMPLE_DATA_LABEL} />;
}
