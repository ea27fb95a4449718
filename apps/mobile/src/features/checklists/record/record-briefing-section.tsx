import { UNCHECKED_TOPICS_TEXT, type Briefing } from '@drone-pilot/domain/briefing/briefing';
import type { ReactNode } from 'react';
import { FindingRows } from '../../../components/briefing/finding-rows';
import { SiteStatusBanner } from '../../../components/briefing/site-status-banner';
import { Section } from '../../../ui/layout/section';
import { SectionBlock } from '../../../ui/layout/section-block';
import { Text } from '../../../ui/text';
import { AltitudeLimit } from '../../briefing/altitude-limit';

export function RecordBriefingSection({ briefing }: { briefing: Briefing }): ReactNode {
  return (
    <Section title="Briefing at the time">
      <SectionBlock>
        <SiteStatusBanner briefing={briefing} />
        <AltitudeLimit briefing={briefing} />
        <Text variant="caption" color="textMuted">
          {UNCHECKED_TOPICS_TEXT}
        </Text>
      </SectionBlock>
      <FindingRows briefing={briefing} findings={briefing.findings} hasLinks={false} />
    </Section>
  );
}
