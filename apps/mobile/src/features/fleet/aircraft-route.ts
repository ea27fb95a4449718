import { router } from 'expo-router';

export function openAircraft(droneId: string): void {
  router.push({ pathname: '/aircraft', params: { id: droneId } });
}
