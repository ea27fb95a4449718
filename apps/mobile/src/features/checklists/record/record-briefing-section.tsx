import { UNCHECKED_TOPICS_TEXT, type Briefing } from '@drone-pilot/domain/briefing/briefing';
import type { ReactNode } from 'react';
import { Section } from '../../../ui/layout/section';
import { SectionBlock } from '../../../ui/layout/section-block';
import { Text } from '../../../ui/text';
import { AltitudeLimit } from '../../briefing/altitude-limit';
import { FindingRows } from '../../briefing/finding-rows';

export function RecordBriefingSection({ briefing }: { briefing: Briefing }): ReactNode {
  return (
    <Section title="Briefing at the time">
      <SectionBlock>
        <AltitudeLimit briefing={briefing} />
        <Text variant="caption" color="textMuted">
          {UNCHECKED_TOPICS_TEXT}
        </Text>
      </SectionBlock>
      <FindingRows briefing={briefing} findings={briefing.findings} hasLinks={false} />
    </Section>
  );
}
