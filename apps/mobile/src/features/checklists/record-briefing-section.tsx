import { UNCHECKED_TOPICS_TEXT, type Briefing } from '@drone-pilot/domain/briefing/briefing';
import type { ReactNode } from 'react';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { AltitudeLimit } from '../briefing/altitude-limit';
import { FindingRows } from '../briefing/finding-rows';
import { WeatherBlock } from '../weather/weather-block';

export function RecordBriefingSection({ briefing }: { briefing: Briefing }): ReactNode {
  return (
    <Section title="Briefing at the time">
      <WeatherBlock>
        <AltitudeLimit briefing={briefing} />
        <Text variant="caption" color="textMuted">
          {UNCHECKED_TOPICS_TEXT}
        </Text>
      </WeatherBlock>
      <FindingRows briefing={briefing} findings={briefing.findings} hasLinks={false} />
    </Section>
  );
}
