import { INFORMATION, type SiteCheck } from './site-check';

export const FUTURE_BRIEFING_TEXT =
  'New TFRs and NOTAMs can still be issued. Brief again before you fly.';

export const FLIGHT_TIME_CHECK: SiteCheck = {
  title: 'Flight time',
  regulation: '14 CFR 107.49(a)',
  layers: [],
  listResults({ window, currentTime }) {
    if (window && window.endTime < currentTime) {
      return [
        {
          level: 'unknown',
          title: 'Past time',
          headline: "Can't tell: this time has passed",
          detail: "Expired restrictions aren't kept. Pick a later time.",
        },
      ];
    }
    return window && window.startTime > currentTime
      ? [{ ...INFORMATION, title: 'Briefed in advance', detail: FUTURE_BRIEFING_TEXT }]
      : [];
  },
};
