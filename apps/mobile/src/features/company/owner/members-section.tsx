import type { CompanyDetails } from '@drone-pilot/domain/company/company-protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui/status/badge';
import { ListRow } from '../../../ui/layout/list-row';
import { Section } from '../../../ui/layout/section';

export function MembersSection({ company }: { company: CompanyDetails }): ReactNode {
  return (
    <Section title="Members" detail={String(company.members.length)}>
      {company.members.map(({ id, name, email }) =>
        id === company.ownerId ? (
          <ListRow
            key={id}
            title={name}
            subtitle={email}
            trailing={<Badge label="You" tone="accent" />}
          />
        ) : (
          <ListRow
            key={id}
            title={name}
            subtitle={email}
            onPress={() => router.push({ pathname: '/company/member', params: { pilotId: id } })}
          />
        ),
      )}
    </Section>
  );
}
