import { getBuiltInTemplate } from '@drone-pilot/domain/checklists/built-in-templates';
import { addCustomItems } from '@drone-pilot/domain/checklists/custom-item';
import { listItems } from '@drone-pilot/domain/checklists/run-progress';
import {
  DRONE_TYPE_LABELS,
  DRONE_TYPES,
  type Drone,
  type DroneType,
} from '@drone-pilot/domain/fleet/drone';
import { formatCount } from '@drone-pilot/domain/values/text';
import { router } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { CompanyRunNotice } from '../../components/company/company-run-notice';
import { useCompanyCopy } from '../../session/company-copy-queries';
import { ListRow } from '../../ui/layout/list-row';
import { QueryContent } from '../../ui/status/query-content';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { SectionBlock } from '../../ui/layout/section-block';
import { Text } from '../../ui/text';
import { useCustomItems } from '../custom-items/use-custom-items';
import { DRONE_TYPE_ICONS } from '../../components/fleet/drone-type-display';
import { useActiveDrones, useLastFlownDroneId } from '../fleet/use-drones';
import { useFleetAlerts } from '../maintenance/maintenance-queries';
import { FirstDownloadGate } from '../sync/first-download-gate';
import { CompanyPickerSection } from './company-picker-section';
import { useRunsInProgress } from './run-queries';
import { RunRow } from '../../components/checklist/run-row';
import { StartRunButton } from '../../components/checklist/start-run-button';
import { AlertLines } from '../../components/maintenance/aircraft-alerts';
import { AircraftFields, type AircraftTexts } from './editor/aircraft-fields';

/** A fleet drone, or an aircraft type without a drone. */
interface AircraftSelection {
  droneId?: string;
  droneType?: DroneType;
}

export function ChecklistPickerScreen(): ReactNode {
  const dronesQuery = useActiveDrones();
  const lastFlownQuery = useLastFlownDroneId();
  const alertsByDroneId = useFleetAlerts();
  const runsInProgress = useRunsInProgress().data ?? [];
  const customItems = useCustomItems().data ?? [];
  const [selection, setSelection] = useState<AircraftSelection | null>(null);
  const [typedAircraft, setTypedAircraft] = useState<AircraftTexts>({
    droneModel: '',
    registration: '',
  });
  const companyCopy = useCompanyCopy().data;
  const [isForCompany, setIsForCompany] = useState(false);

  const drones = dronesQuery.data ?? [];
  const ownDrones = drones.filter((drone) => !drone.company);
  const defaultDrone = drones.find(({ id }) => id === lastFlownQuery.data) ?? ownDrones[0];
  const selectedDrone = selection
    ? drones.find(({ id }) => id === selection.droneId)
    : defaultDrone;
  const selectedType = selectedDrone?.type ?? selection?.droneType ?? 'multirotor';
  const companyFleet = isForCompany || selectedDrone?.company ? companyCopy : null;
  const addedItems = [...(companyFleet?.checklistItems ?? []), ...customItems];

  function selectType(droneType: DroneType): void {
    // Pressing the type of the selected drone keeps that drone on the record.
    if (droneType !== selectedDrone?.type) setSelection({ droneType });
  }

  function renderDrone(drone: Drone): ReactNode {
    return (
      <ListRow
        key={drone.id}
        icon={DRONE_TYPE_ICONS[drone.type]}
        title={drone.nickname}
        subtitle={drone.model}
        isSelected={drone === selectedDrone}
        onPress={() => setSelection({ droneId: drone.id })}
      >
        <AlertLines alerts={alertsByDroneId[drone.id]} />
      </ListRow>
    );
  }

  return (
    <Screen
      title="Checklist"
      footer={
        <>
          <CompanyRunNotice companyId={companyFleet?.company.id ?? null} />
          <StartRunButton
            label={`Start ${DRONE_TYPE_LABELS[selectedType]} checklist`}
            request={
              selectedDrone
                ? { aircraft: selectedDrone, isForCompany }
                : { aircraft: selectedType, prefill: typedAircraft, isForCompany }
            }
            isDisabled={dronesQuery.isPending || lastFlownQuery.isPending}
          />
        </>
      }
    >
      {runsInProgress.length > 0 && (
        <Section>
          {runsInProgress.map((run) => (
            <RunRow key={run.id} run={run} />
          ))}
        </Section>
      )}
      {companyCopy && (
        <CompanyPickerSection
          copy={companyCopy}
          drones={drones}
          selectedDrone={selectedDrone}
          renderDrone={renderDrone}
          isForCompany={isForCompany}
          onIsForCompanyChange={setIsForCompany}
        />
      )}
      <Section title="Your drone">
        <QueryContent query={dronesQuery}>{() => ownDrones.map(renderDrone)}</QueryContent>
        {drones.length > 0 && (
          <ListRow
            icon={CircleDashed}
            title="Not in my fleet"
            isSelected={selectedDrone === undefined}
            onPress={() => setSelection({ droneType: selectedType })}
          />
        )}
        {dronesQuery.isSuccess && ownDrones.length === 0 && (
          <FirstDownloadGate>
            <ListRow
              icon={Plus}
              title="Add a drone"
              subtitle="Its details go on the record and into your log."
              onPress={() => router.push('/drone')}
            />
          </FirstDownloadGate>
        )}
        {dronesQuery.isSuccess && !selectedDrone && (
          <SectionBlock>
            <AircraftFields
              texts={typedAircraft}
              onChange={(update) => setTypedAircraft({ ...typedAircraft, ...update })}
            />
          </SectionBlock>
        )}
      </Section>
      <Section title="Drone type">
        {DRONE_TYPES.map((droneType) => (
          <ListRow
            key={droneType}
            icon={DRONE_TYPE_ICONS[droneType]}
            title={DRONE_TYPE_LABELS[droneType]}
            trailing={
              <Text variant="code" color="textMuted">
                {formatCount(
                  listItems(addCustomItems(getBuiltInTemplate(droneType), addedItems)).length,
                  'item',
                )}
              </Text>
            }
            isSelected={droneType === selectedType}
            onPress={() => selectType(droneType)}
          />
        ))}
      </Section>
      <Section>
        <ListRow
          icon={ClipboardList}
          title="Past checklists"
          onPress={() => router.push('/runs')}
        />
        <ListRow
          icon={ListPlus}
          title="Your own items"
          subtitle="Add checks to any section"
          onPress={() => router.push('/custom-items')}
        />
      </Section>
    </Screen>
  );
}
