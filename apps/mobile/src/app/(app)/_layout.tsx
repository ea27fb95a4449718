export { SignedInLayout as default } from '../../navigation/signed-in-layout';

// A deep link opens above the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
