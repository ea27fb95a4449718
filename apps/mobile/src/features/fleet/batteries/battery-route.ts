import { router } from 'expo-router';

/** `id` is the battery to edit. Without it, the form adds batteries that fit `droneId`. */
export type BatteryParams = Partial<Record<'id' | 'droneId', string>>;

export function openBattery(params: BatteryParams = {}): void {
  router.navigate({ pathname: '/battery', params });
}
