import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { DATA_CREDITS_BY_SECTION } from './data-credits';

export function DataCreditsScreen(): ReactNode {
  const { mutate: openUrl } = useMutation({
    meta: { errorTitle: "Couldn't open the link" },
    mutationFn: (url: string) => Linking.openURL(url),
  });
  return (
    <Screen title="Data credits">
      {Object.entries(DATA_CREDITS_BY_SECTION).map(([sectionTitle, credits]) => (
        <Section key={sectionTitle} title={sectionTitle}>
          {credits.map(({ title, credit, url }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={credit}
              onPress={url ? () => openUrl(url) : undefined}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
