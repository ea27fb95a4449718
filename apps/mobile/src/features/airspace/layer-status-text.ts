import {
  AIRSPACE_LAYERS,
  isLayerStale,
  LAYER_LABELS,
  type AirspaceLayer,
  type LayerStatuses,
} from '@drone-pilot/domain/airspace/airspace-layer';
import {
  formatAge,
  formatCalendarDate,
  formatLocalTimestamp,
} from '@drone-pilot/domain/values/time';
import { firstBy, isTruthy } from 'remeda';

function joinLayerLabels(layers: AirspaceLayer[]): string {
  return layers.map((layer) => LAYER_LABELS[layer]).join(', ');
}

export function listMissingLayers(statuses: LayerStatuses): AirspaceLayer[] {
  return AIRSPACE_LAYERS.filter((layer) => statuses[layer] === null);
}

export function hasSampleLayer(statuses: LayerStatuses): boolean {
  return Object.values(statuses).some((status) => status?.source === 'sample');
}

/** Returns null if every layer is loaded. */
export function describeMissingLayers(statuses: LayerStatuses): string | null {
  const missingLayers = listMissingLayers(statuses);
  if (missingLayers.length === 0) return null;
  const summary =
    missingLayers.length === AIRSPACE_LAYERS.length
      ? 'No airspace data loaded'
      : `Not loaded: ${joinLayerLabels(missingLayers)}`;
  return `${summary}. Restrictions may apply that aren't shown.`;
}

export function listStaleWarnings(statuses: LayerStatuses, currentTime: Date): string[] {
  const staleLayers = AIRSPACE_LAYERS.filter((layer) => {
    const status = statuses[layer];
    return status !== null && isLayerStale(layer, status, currentTime);
  });
  const staleChartedLayers = staleLayers.filter((layer) => layer !== 'tfr');
  const warnings: string[] = [];
  if (statuses.tfr && staleLayers.includes('tfr')) {
    const age = formatAge(statuses.tfr.checkedAt, currentTime);
    warnings.push(`TFR data is more than 1 hour old (checked ${age}). Verify at tfr.faa.gov.`);
  }
  if (staleChartedLayers.length > 0) {
    warnings.push(`May be out of date: ${joinLayerLabels(staleChartedLayers)}.`);
  }
  return warnings;
}

/** Gives the time of the TFRs, which change most often, or without them that of the oldest layer. */
export function describeSavedData(statuses: LayerStatuses): string {
  const status =
    statuses.tfr ?? firstBy(Object.values(statuses).filter(isTruthy), ({ checkedAt }) => checkedAt);
  return status
    ? `Showing saved airspace from ${formatLocalTimestamp(status.checkedAt)}.`
    : 'Airspace downloads once the server can be reached.';
}

export function describeDataDate(statuses: LayerStatuses, layer: AirspaceLayer): string {
  const status = statuses[layer];
  if (!status) return 'Not loaded';
  const date =
    layer === 'tfr' ? formatLocalTimestamp(status.checkedAt) : formatCalendarDate(status.dataDate);
  return `Data from ${date}`;
}
