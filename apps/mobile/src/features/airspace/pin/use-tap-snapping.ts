import { CEILING_LABEL_MIN_ZOOM } from '@drone-pilot/domain/airspace/viewport/viewport';
import {
  computeTapBounds,
  snapTapPosition,
  type MapTap,
} from '@drone-pilot/domain/airspace/viewport/tap-target';
import type { Position } from '@drone-pilot/domain/values/position';
import { listExactAreas } from '@drone-pilot/local-store/airspace/exact-area-query';
import { useMutation } from '@tanstack/react-query';
import { useAppServices } from '../../../app-services';
import { getAirspaceStore } from '../get-airspace-store';
import { AREA_STYLES, getAreaStyleId } from '../map-style/area-styles';
import { useLayerVisibility } from '../controls/use-layer-visibility';

type SnapTap = (position: Position, zoom: number, onResult: (position: Position) => void) => void;

/** Returns the function that moves a tap beside a dot or a narrow area into that area. */
export function useTapSnapping(): SnapTap {
  const { sqlite, clock } = useAppServices();
  const { hiddenGroups } = useLayerVisibility();
  const { mutate } = useMutation({
    async mutationFn(tap: MapTap) {
      const viewport = { bounds: computeTapBounds(tap), zoom: tap.zoom };
      const store = await getAirspaceStore(sqlite);
      const areas = await listExactAreas(store, viewport, clock.getCurrentTime());
      const visibleAreas = areas.filter(
        ({ properties }) => !hiddenGroups.includes(AREA_STYLES[getAreaStyleId(properties)].group),
      );
      return snapTapPosition(tap, visibleAreas);
    },
  });
  return (position, zoom, onResult) => {
    // At the zoom of a site, the pilot means the exact point, also just outside an area.
    if (zoom >= CEILING_LABEL_MIN_ZOOM) return onResult(position);
    // The point's sheet reports a store that cannot be read.
    mutate({ position, zoom }, { onSettled: (result) => onResult(result ?? position) });
  };
}
