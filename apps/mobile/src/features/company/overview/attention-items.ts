import { assessCurrentExpiry } from '@drone-pilot/domain/briefing/document-rules';
import {
  CURRENCY_DAY_COUNT,
  describeUsage,
  getTrainingStatus,
  isBelowMinimum,
} from '@drone-pilot/domain/company/company-currency';
import type { CompanyOverview } from '@drone-pilot/domain/company/company-overview';
import { describeRunSummary } from '@drone-pilot/domain/company/company-run';
import { describeAlert, isGrounded } from '@drone-pilot/domain/fleet/aircraft-alert';
import { formatCount } from '@drone-pilot/domain/values/text';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { sortBy } from 'remeda';
import { ALERT_DISPLAY } from '../../../components/maintenance/aircraft-alerts';
import type { AttentionItem } from '../../../ui/status/attention-row';
import { openCompanyAircraft, openCompanyRun, openMember } from '../company-routes';

function listAlertItems({ aircraft }: CompanyOverview): AttentionItem[] {
  const sortedAircraft = sortBy(aircraft, ({ alerts }) => !isGrounded(alerts));
  return sortedAircraft.flatMap(({ id, nickname, alerts }) =>
    alerts.map((alert, index) => ({
      key: `alert-${id}-${index}`,
      ...ALERT_DISPLAY[alert.level],
      title: nickname,
      detail: describeAlert(alert),
      onPress: () => openCompanyAircraft(id),
    })),
  );
}

function listRegistrationItems({ aircraft, currency }: CompanyOverview): AttentionItem[] {
  return aircraft.flatMap(({ id, nickname, registrationExpiryDate }) => {
    if (registrationExpiryDate === null) return [];
    const { level, detail } = assessCurrentExpiry(
      'Registration',
      registrationExpiryDate,
      currency.currentDate,
    );
    if (level === 'nothingFound') return [];
    return {
      key: `registration-${id}`,
      tone: level === 'caution' ? 'warning' : 'danger',
      icon: CalendarClock,
      title: nickname,
      detail,
      onPress: () => openCompanyAircraft(id),
    };
  });
}

function listTrainingItems({ currency }: CompanyOverview): AttentionItem[] {
  return currency.pilots.flatMap((pilot) => {
    const { level, text } = getTrainingStatus(pilot, currency.currentDate);
    if (level !== 'lapsed' && level !== 'lapsing') return [];
    return {
      key: `training-${pilot.id}`,
      tone: level === 'lapsed' ? 'danger' : 'warning',
      icon: CalendarClock,
      title: pilot.name,
      detail: `Training ${text}.`,
      onPress: () => openMember(pilot.id),
    };
  });
}

function listNoGoItems({ noGoRuns }: CompanyOverview): AttentionItem[] {
  return noGoRuns.map((run) => ({
    key: `run-${run.pilotId}-${run.id}`,
    tone: 'warning',
    icon: ClipboardX,
    title: `No-go: ${run.pilotName}`,
    detail: describeRunSummary(run),
    onPress: () => openCompanyRun(run.pilotId, run.id),
  }));
}

function listMinimumItems({ currency }: CompanyOverview): AttentionItem[] {
  return currency.pilots
    .filter(({ recentUsage }) => isBelowMinimum(recentUsage, currency.minimum))
    .map(({ id, name, recentUsage }) => ({
      key: `minimum-${id}`,
      tone: 'warning',
      icon: Hourglass,
      title: name,
      detail: `Below minimum: ${describeUsage(recentUsage)} in ${CURRENCY_DAY_COUNT} days`,
      onPress: () => openMember(id),
    }));
}

/** Lists what stops a flight or is overdue, and then the warnings. */
export function listAttentionItems(overview: CompanyOverview): AttentionItem[] {
  const items = [
    ...listAlertItems(overview),
    ...listNoGoItems(overview),
    ...listTrainingItems(overview),
    ...listRegistrationItems(overview),
    ...listMinimumItems(overview),
  ];
  return sortBy(items, ({ tone }) => tone !== 'danger');
}

/** Names the expiries that could not be checked, or returns null if there are none. */
export function describeUnknownExpiries({ currency, aircraft }: CompanyOverview): string | null {
  const pilotCount = currency.pilots.filter((pilot) => !pilot.trainingExpiryDate).length;
  const aircraftCount = aircraft.filter((drone) => !drone.registrationExpiryDate).length;
  const sentences = [
    pilotCount > 0 && `No training date for ${formatCount(pilotCount, 'pilot')}.`,
    aircraftCount > 0 && `No registration date for ${formatCount(aircraftCount, 'drone')}.`,
  ].filter(Boolean);
  return sentences.length > 0 ? sentences.join(' ') : null;
}
