import { memo, type ComponentType } from 'react';
import * as deferredScreens from './deferred-screens';

/** With Metro's inline requires, this evaluates only the modules of the screen `name`. */
export function getDeferredScreen(name: keyof typeof deferredScreens): ComponentType {
  return memo(deferredScreens[name]);
}

/** The phone has nothing to preload: every screen is part of the installed app. */
export function DeferredScreenPreloader(): null {
  return null;
}
