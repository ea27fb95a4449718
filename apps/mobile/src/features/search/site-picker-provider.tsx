import type { Place } from '@drone-pilot/domain/search/place';
import { router } from 'expo-router';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createRequiredContext } from '../../create-required-context';

export interface SitePickerRequest {
  /** Where the map and the pin start. */
  initialPlace?: Place | null;
  /** Receives an exact point after the picker has closed. It is not called if the pilot cancels. */
  onPick: (site: Place) => void;
}

const [SitePickerContext, useSitePickerContext] =
  createRequiredContext<readonly [SitePickerRequest | null, (request: SitePickerRequest) => void]>(
    'SitePickerContext',
  );

/** Holds the picker's request, because route parameters cannot carry a callback. */
export function SitePickerProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<SitePickerRequest | null>(null);
  const requestState = useMemo(() => [request, setRequest] as const, [request]);
  return <SitePickerContext value={requestState}>{children}</SitePickerContext>;
}

/** Returns the function that opens the site picker. It is a modal, so a modal form can open it too. */
export function useSitePicker(): (request: SitePickerRequest) => void {
  const [, setRequest] = useSitePickerContext();
  return (request) => {
    setRequest(request);
    router.navigate('/site-picker');
  };
}

export function useSitePickerRequest(): SitePickerRequest | null {
  return useSitePickerContext()[0];
}
