import { CEILING_LABEL_MIN_ZOOM } from '@drone-pilot/domain/airspace/viewport/viewport';
import { isAreaPlace, type Place } from '@drone-pilot/domain/search/place';
import type { Position } from '@drone-pilot/domain/values/position';
import { useMemo, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useDeviceLocation } from '../location/use-device-location';
import type { CameraTarget, MapCamera } from './map-view-props';
import type { SelectedPoint } from './sheets/point-sheet';

/** iOS converts a zoom to an altitude and back, which can land just below the requested value. */
const SITE_ZOOM = CEILING_LABEL_MIN_ZOOM + 0.1;
const PIN_ZOOM = 15;
const TOWN_ZOOM = 11.5;
const PARK_ZOOM = 9;
/** Of the window's height. It puts a selected point between the banners and the sheet. */
const SELECTION_INSET_FRACTION = 0.3;
const CONTIGUOUS_US_CAMERA: MapCamera = { center: { lat: 38.5, lon: -96 }, zoom: 2.2 };

export interface MapNavigation {
  /** At the initial place, the device or the last searched place, or else over the whole country. */
  defaultCamera: MapCamera;
  cameraTarget: CameraTarget | null;
  devicePosition: Position | null;
  selectedPoint: SelectedPoint | null;
  /** Selects the point and centers it above the sheet, at the current zoom. */
  selectPoint: (point: SelectedPoint) => void;
  /** As `selectPoint`, at a zoom that shows the ceiling numbers. */
  zoomToPoint: (point: SelectedPoint) => void;
  /** Moves the camera to `place` without selecting a point. */
  showPlace: (place: Place) => void;
  clearSelection: () => void;
}

function getPlaceCamera(place: Place): MapCamera {
  const areaZoom = place.landmarkType === 'park' ? PARK_ZOOM : TOWN_ZOOM;
  return { center: place.position, zoom: isAreaPlace(place) ? areaZoom : PIN_ZOOM };
}

export function useMapNavigation(
  lastSearchedPosition: Position | undefined,
  initialPlace: Place | null = null,
): MapNavigation {
  const windowHeight = useWindowDimensions().height;
  const devicePosition = useDeviceLocation().position;
  const initialCamera = initialPlace && getPlaceCamera(initialPlace);
  const [cameraTarget, setCameraTarget] = useState<CameraTarget | null>(initialCamera);
  const [selectedPoint, setSelectedPoint] = useState<SelectedPoint | null>(null);

  // Only the first position moves the camera, and only if the pilot has not selected a point.
  if (devicePosition && !cameraTarget) setCameraTarget({ center: devicePosition, zoom: SITE_ZOOM });

  // Until then, the camera follows the searches of other screens, because the tab stays mounted.
  const lastSearchTarget = useMemo(
    () => (lastSearchedPosition ? { center: lastSearchedPosition, zoom: SITE_ZOOM } : null),
    [lastSearchedPosition],
  );

  function selectPoint(point: SelectedPoint, zoom?: number): void {
    Keyboard.dismiss();
    setSelectedPoint(point);
    setCameraTarget({
      center: point.position,
      zoom,
      bottomInset: windowHeight * SELECTION_INSET_FRACTION,
    });
  }

  const defaultCenter = devicePosition ?? lastSearchedPosition;
  const siteCamera = defaultCenter && { center: defaultCenter, zoom: SITE_ZOOM };
  return {
    defaultCamera: initialCamera ?? siteCamera ?? CONTIGUOUS_US_CAMERA,
    cameraTarget: cameraTarget ?? lastSearchTarget,
    devicePosition,
    selectedPoint,
    selectPoint,
    zoomToPoint: (point) => selectPoint(point, SITE_ZOOM),
    showPlace(place) {
      setSelectedPoint(null);
      setCameraTarget(getPlaceCamera(place));
    },
    clearSelection: () => setSelectedPoint(null),
  };
}
