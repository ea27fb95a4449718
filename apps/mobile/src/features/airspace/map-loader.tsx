export { InteractiveMap } from './interactive-map';

/** The phone has nothing to preload: its renderer and images are part of the installed app. */
export function preloadMap(): void {}
