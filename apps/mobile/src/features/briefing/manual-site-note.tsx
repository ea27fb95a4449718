import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import type { Site } from '../location/use-current-site';

export function ManualSiteNote({ site }: { site: Site }): ReactNode {
  if (site.origin !== 'manual') return null;
  return (
    <Text variant="label" color="warning">
      For {site.name}, which you chose. The airspace where you stand may differ.
    </Text>
  );
}
