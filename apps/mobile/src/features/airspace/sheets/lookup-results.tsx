import { isEmptyFinding } from '@drone-pilot/domain/briefing/briefing';
import type { SiteAirspace } from '@drone-pilot/domain/briefing/briefing-input';
import { assessSite } from '@drone-pilot/domain/briefing/site/assess-site';
import type { Position } from '@drone-pilot/domain/values/position';
import type { ReactNode } from 'react';
import { FindingRows } from '../../../components/briefing/finding-rows';
import { FindingSources } from '../../../components/briefing/finding-sources';
import { MaxHeightFigure } from '../../../components/briefing/max-height-figure';
import { SiteStatusBanner } from '../../../components/briefing/site-status-banner';
import { SectionBlock } from '../../../ui/layout/section-block';
import { SampleDataNotice } from '../../../ui/status/sample-data-notice';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useCurrentTime } from '../../../ui/use-current-time';
import { usePointNotams } from '../../notams/use-point-notams';
import { useProfile } from '../../profile/profile-context';
import { hasSampleLayer } from '../layer-status-text';

/** The site status and its findings, including those of hidden layers. */
export function LookupResults({
  position,
  airspace,
  banners,
}: {
  position: Position;
  airspace: SiteAirspace;
  banners: ReactNode;
}): ReactNode {
  const currentTime = useCurrentTime();
  const pilot = useProfile();
  const notams = usePointNotams(position);
  const assessment = assessSite({ position, currentTime, pilot, airspace, notams });
  const findings = assessment.findings.filter((finding) => !isEmptyFinding(finding));
  return (
    <>
      <SectionBlock gap={SPACING.sm}>
        <SiteStatusBanner briefing={assessment} />
        {hasSampleLayer(airspace.layers) && <SampleDataNotice />}
        {assessment.siteStatus.airspaceStatus === 'nothingFound' ? (
          <Text variant="caption">
            This isn't a clearance. NOTAMs, nationwide notices and local rules can still apply.
          </Text>
        ) : (
          <MaxHeightFigure briefing={assessment} />
        )}
        {banners}
      </SectionBlock>
      <FindingRows briefing={assessment} findings={findings} hasLinks hasCitations={false} />
      <FindingSources briefing={assessment} />
    </>
  );
}
