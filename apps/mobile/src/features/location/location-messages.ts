const NO_POSITION_MESSAGE = "Couldn't get your position. Check that Location is on.";

/** The reason for each status that has no current, precise position. */
export const LOCATION_MESSAGES = {
  undetermined:
    'Your location is used to show the airspace and weather where you fly, and only while the app is open.',
  denied: 'Location access is off for this app. You can turn it on in Settings.',
  unavailable: NO_POSITION_MESSAGE,
  lastKnown: NO_POSITION_MESSAGE,
  approximate:
    'Your position is approximate: good enough for weather, but not for airspace. Check that Precise Location is on.',
};
