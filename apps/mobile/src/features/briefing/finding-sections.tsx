import {
  isEmptyFinding,
  UNCHECKED_TOPICS_TEXT,
  type Briefing,
} from '@drone-pilot/domain/briefing/briefing';
import type { ReactNode } from 'react';
import { partition } from 'remeda';
import { FindingRows } from '../../components/briefing/finding-rows';
import { FindingSources } from '../../components/briefing/finding-sources';
import { Section } from '../../ui/layout/section';
import { SectionBlock } from '../../ui/layout/section-block';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { FindingLine } from './finding-line';

/** The findings that the pilot must read, most severe first. */
export function OpenFindingsSection({ briefing }: { briefing: Briefing }): ReactNode {
  const findings = briefing.findings.filter((finding) => !isEmptyFinding(finding));
  if (findings.length === 0) return null;
  return (
    <Section title="Before you fly">
      <FindingRows briefing={briefing} findings={findings} hasLinks hasCitations={false} />
    </Section>
  );
}

/** The good news, the airspace checks without a result, and what was not checked. */
export function PassedChecksSection({ briefing }: { briefing: Briefing }): ReactNode {
  const [airspaceChecks, otherChecks] = partition(
    briefing.findings.filter(isEmptyFinding),
    ({ topic }) => topic === 'airspace',
  );
  return (
    <Section title="Also checked">
      <SectionBlock gap={SPACING.sm}>
        {otherChecks.map(({ topic, level, title, detail }) =>
          // The detail of a document already names it.
          topic === 'documents' ? (
            <FindingLine key={title} level={level} title={detail} />
          ) : (
            <FindingLine key={title} level={level} title={title} detail={detail} />
          ),
        )}
        {airspaceChecks.length > 0 && (
          <FindingLine
            level="nothingFound"
            title="None found"
            detail={airspaceChecks.map(({ title }) => title).join(', ')}
          />
        )}
        <Text variant="caption" color="textMuted">
          {UNCHECKED_TOPICS_TEXT}
        </Text>
      </SectionBlock>
      <FindingSources briefing={briefing} />
    </Section>
  );
}
