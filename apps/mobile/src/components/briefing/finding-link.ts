import type { Finding } from '@drone-pilot/domain/briefing/briefing';
import type { Position } from '@drone-pilot/domain/values/position';
import { router } from 'expo-router';
import { Linking } from 'react-native';

const LAANC_PROVIDERS_URL = 'https://www.faa.gov/uas/getting_started/laanc';

interface FindingLink {
  label: string;
  openLink: (position: Position) => void;
}

const LINKS: Record<NonNullable<Finding['link']>, FindingLink> = {
  laancProviders: {
    label: 'LAANC providers (FAA)',
    openLink: () => void Linking.openURL(LAANC_PROVIDERS_URL),
  },
  tfrList: {
    label: 'TFRs without an outline',
    openLink: (position) => router.push({ pathname: '/tfrs', params: position }),
  },
  notams: {
    label: 'Read the NOTAMs',
    openLink: (position) => router.push({ pathname: '/notams', params: position }),
  },
};

/** Returns the most specific link of a finding, or null if it has none. */
export function getFindingLink({ tfrId, notam, externalLink, link }: Finding): FindingLink | null {
  if (tfrId) {
    return {
      label: `Read TFR ${tfrId}`,
      openLink: () => router.push({ pathname: '/tfr', params: { tfrId } }),
    };
  }
  if (notam) {
    return {
      label: `Read NOTAM ${notam.name}`,
      openLink: (position) =>
        router.push({ pathname: '/notams', params: { ...position, notamId: notam.id } }),
    };
  }
  if (externalLink) {
    return { label: externalLink.label, openLink: () => void Linking.openURL(externalLink.url) };
  }
  return link ? LINKS[link] : null;
}
