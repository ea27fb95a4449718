import { router } from 'expo-router';

export function openMember(pilotId: string): void {
  router.push({ pathname: '/company/member', params: { pilotId } });
}

export function openCompanyAircraft(droneId: string): void {
  router.push({ pathname: '/company/aircraft', params: { droneId } });
}

export function openCompanyRun(pilotId: string, runId: string): void {
  router.push({ pathname: '/company/run', params: { pilotId, runId } });
}
