import type { ChecklistSection } from '@drone-pilot/domain/checklists/checklist-template';
import { countAnswers } from '@drone-pilot/domain/checklists/run-progress';
import type { PropsWithChildren, ReactNode } from 'react';
import { CompanyRunNotice } from '../../../../components/company/company-run-notice';
import { Section } from '../../../../ui/layout/section';
import { EarlierFailuresSection } from '../../record/earlier-failures-section';
import { useRunState } from '../state/run-context';
import { CompleteButton } from './complete-button';
import { ItemStep } from './item-step';
import { RiskStep } from './risk-step';
import { RunWeather } from './run-weather';
import { StepScrollView } from './step-scroll-view';

function CountedSection({
  section,
  children,
}: PropsWithChildren<{ section: ChecklistSection }>): ReactNode {
  const answerCount = useRunState(
    ({ run }) => countAnswers({ ...run, sections: [section] }).answerCount,
  );
  return (
    <Section title={section.title} detail={`${answerCount}/${section.items.length}`}>
      {children}
    </Section>
  );
}

/** Complete ends the list for as long as the footer holds the controls of a step. */
function ListEnd(): ReactNode {
  return useRunState(({ currentStepKey }) => currentStepKey !== null) && <CompleteButton />;
}

export function StepList(): ReactNode {
  const sections = useRunState(({ run }) => run.sections);
  const previousRunId = useRunState(({ run }) => run.previousRunId);
  const companyId = useRunState(({ run }) => run.companyId);
  return (
    <StepScrollView>
      <CompanyRunNotice companyId={companyId} />
      <EarlierFailuresSection previousRunId={previousRunId} />
      {sections.map((section) => (
        <CountedSection key={section.key} section={section}>
          {section.key === 'environment' && <RunWeather />}
          {section.key === 'risk' && <RiskStep />}
          {section.items.map((item) => (
            <ItemStep key={item.key} item={item} />
          ))}
        </CountedSection>
      ))}
      <ListEnd />
    </StepScrollView>
  );
}
