import { computeDistanceNm } from '@drone-pilot/domain/values/position';
import type { AppServices, LocationService } from '@drone-pilot/mobile/src/app-services';
import { useCurrentSite } from '@drone-pilot/mobile/src/features/location/use-current-site';
import { Button } from '@drone-pilot/mobile/src/ui/controls/button';
import type { ReactNode } from 'react';

/** In a 200 ft cell of the sample Class C. */
const SAMPLE_FIX = { position: { lat: 37.7545, lon: -122.2208 }, accuracyMeters: 5 };
const SAMPLE_AIRSPACE_RADIUS_NM = 30;

/** Adds a button to Home that moves the device into the sample airspace until the app restarts. */
export function createSampleSiteServices(
  deviceLocation: LocationService,
): Pick<AppServices, 'location' | 'HomeHeader'> {
  let isAtSampleSite = false;

  const location: LocationService = {
    ...deviceLocation,
    getPermission: async () => (isAtSampleSite ? 'granted' : deviceLocation.getPermission()),
    requestPermission: async () =>
      isAtSampleSite ? 'granted' : deviceLocation.requestPermission(),
    watchPosition(onFix, onError) {
      if (!isAtSampleSite) return deviceLocation.watchPosition(onFix, onError);
      onFix(SAMPLE_FIX);
      return () => undefined;
    },
  };

  function SampleSiteButton(): ReactNode {
    const {
      weatherSite,
      isLoading,
      deviceLocation: { requestLocation },
    } = useCurrentSite();
    const isNearSampleSite =
      weatherSite !== null &&
      computeDistanceNm(weatherSite.position, SAMPLE_FIX.position) <= SAMPLE_AIRSPACE_RADIUS_NM;
    if (isLoading || isNearSampleSite) return null;

    function moveToSampleSite(): void {
      isAtSampleSite = true;
      requestLocation();
    }

    return <Button variant="secondary" label="Try a sample site" onPress={moveToSampleSite} />;
  }

  return { location, HomeHeader: SampleSiteButton };
}
