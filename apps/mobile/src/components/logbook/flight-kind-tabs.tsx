import type { ReactNode } from 'react';
import { SegmentedTabs } from '../../ui/controls/segmented-tabs';

const TAB_OPTIONS = [
  { value: false, label: 'Real' },
  { value: true, label: 'Simulator' },
];

interface FlightKindTabsProps {
  isSimulator: boolean;
  onChange: (isSimulator: boolean) => void;
}

export function FlightKindTabs({ isSimulator, onChange }: FlightKindTabsProps): ReactNode {
  return <SegmentedTabs options={TAB_OPTIONS} value={isSimulator} onChange={onChange} />;
}
