import { formatCompanyCode } from '@drone-pilot/domain/company/company';
import type { CompanyDetails } from '@drone-pilot/domain/company/company-protocol';
import { useMutation } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { FieldRow } from '../../../forms/field-frame';
import { Button } from '../../../ui/controls/button';
import { Section } from '../../../ui/layout/section';
import { Text } from '../../../ui/text';
import { CompanyActionButton } from '../company-action-button';
import { InviteEmailForm } from './invite-email-form';
import { SHARE_LINK_LABEL, shareLink } from './share-link';

const REVOKE_CONFIRMATION = {
  title: 'Revoke the invite link?',
  message:
    'It stops working for everyone, also in emails already sent. Members and pending requests stay.',
  confirmLabel: 'Revoke',
};

function InviteLinkControls({ company }: { company: CompanyDetails }): ReactNode {
  const { id, name, inviteUrl } = company;
  const linkPath = `/companies/${id}/invite-link`;
  const shareMutation = useMutation({
    meta: { errorTitle: "Couldn't share the link" },
    mutationFn: (url: string) => shareLink(`Join ${name} on Drone Pilot Checklist:`, url),
  });

  if (inviteUrl === null) {
    return (
      <CompanyActionButton
        label="Create invite link"
        variant="secondary"
        icon={Link}
        errorTitle="Couldn't create the link"
        runAction={(sendCommand) => sendCommand('PUT', linkPath)}
      />
    );
  }
  return (
    <>
      <Text selectable variant="code">
        {inviteUrl}
      </Text>
      <FieldRow>
        <Button
          label={SHARE_LINK_LABEL}
          variant="secondary"
          icon={Link}
          onPress={() => shareMutation.mutate(inviteUrl)}
        />
        <CompanyActionButton
          label="Revoke link"
          variant="plain"
          errorTitle="Couldn't revoke the link"
          confirmation={REVOKE_CONFIRMATION}
          runAction={(sendCommand) => sendCommand('DELETE', linkPath)}
        />
      </FieldRow>
    </>
  );
}

export function InviteSection({ company }: { company: CompanyDetails }): ReactNode {
  return (
    <Section title="Invite pilots" isPadded>
      <Text variant="caption" color="textMuted">
        An invite lets a pilot ask to join. You still approve each one. Pilots who search by name
        can recognize you by your company code, {formatCompanyCode(company)}.
      </Text>
      <InviteLinkControls company={company} />
      {company.planStatus === 'active' && <InviteEmailForm companyId={company.id} />}
    </Section>
  );
}
