import type { CompanyCopy } from '@drone-pilot/domain/company/company-fleet';
import type { FlyableDrone } from '@drone-pilot/domain/company/flyable-drone';
import type { ReactNode } from 'react';
import { CompanyFlightSwitch } from '../../components/checklist/company-flight-switch';
import { CopyAgeText } from '../../components/company/copy-age-text';
import { useCompanyDroneChoices } from '../../components/company/use-company-drone-choices';
import { Section } from '../../ui/layout/section';
import { SectionBlock } from '../../ui/layout/section-block';

interface CompanyPickerSectionProps {
  copy: CompanyCopy;
  drones: FlyableDrone[];
  selectedDrone: FlyableDrone | undefined;
  renderDrone: (drone: FlyableDrone) => ReactNode;
  isForCompany: boolean;
  onIsForCompanyChange: (isForCompany: boolean) => void;
}

/** The company's aircraft, and the choice to fly any other aircraft for the company. */
export function CompanyPickerSection({
  copy,
  drones,
  selectedDrone,
  renderDrone,
  isForCompany,
  onIsForCompanyChange,
}: CompanyPickerSectionProps): ReactNode {
  const { companyDrones, expandButton } = useCompanyDroneChoices(drones, selectedDrone?.id);
  return (
    <Section title={copy.company.name}>
      {companyDrones.map(renderDrone)}
      {expandButton}
      <SectionBlock>
        {companyDrones.length > 0 && <CopyAgeText copy={copy} />}
        {!selectedDrone?.company && (
          <CompanyFlightSwitch value={isForCompany} onChange={onIsForCompanyChange} />
        )}
      </SectionBlock>
    </Section>
  );
}
