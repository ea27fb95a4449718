import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { QueryContent } from '../../../ui/status/query-content';
import { UnknownNotice } from '../../../ui/status/unknown-notice';
import { useTfr } from '../airspace-queries';
import { TfrRow } from './tfr-row';

/** The full text of the TFR whose ID is the route parameter `tfrId`. */
export function TfrScreen(): ReactNode {
  const { tfrId = '' } = useLocalSearchParams<{ tfrId?: string }>();
  const tfrQuery = useTfr(tfrId);
  return (
    <Screen title="Flight restriction">
      <QueryContent query={tfrQuery}>
        {(tfr) =>
          tfr ? (
            <Section>
              <TfrRow tfr={tfr} isInitiallyExpanded />
            </Section>
          ) : (
            <UnknownNotice
              message={`TFR ${tfrId} isn't on this device. Look it up at tfr.faa.gov.`}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
