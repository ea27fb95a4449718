import type { ReactNode } from 'react';
import { openWebPage } from '../../platform/links';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { DATA_CREDITS_BY_SECTION } from './data-credits';

export function DataCreditsScreen(): ReactNode {
  return (
    <Screen title="Data credits">
      {Object.entries(DATA_CREDITS_BY_SECTION).map(([sectionTitle, credits]) => (
        <Section key={sectionTitle} title={sectionTitle}>
          {credits.map(({ title, credit, url }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={credit}
              onPress={url ? () => openWebPage(url) : undefined}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
