import type { ReactNode } from 'react';

export function FlightTimerCard(): ReactNode {
  return null;
}
