import type { Checkout } from '@drone-pilot/domain/company/company-protocol';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { EmptyState } from '../../../ui/status/empty-state';
import { Section } from '../../../ui/layout/section';
import { CompanyActionButton } from '../company-action-button';
import { CompanyFrame } from '../company-frame';
import { CompanyHeading } from '../company-heading';

const DISCARD_CONFIRMATION = {
  title: 'Discard this checkout?',
  message: "The company won't be created. If you've already paid, wait for it to activate instead.",
  confirmLabel: 'Discard',
};

const CHECKOUT_STATES = {
  active: {
    icon: Hourglass,
    title: 'Activating…',
    message:
      "Your company opens here as soon as our website confirms the payment. If you haven't paid yet, resume the checkout.",
  },
  pastDue: {
    icon: CreditCard,
    title: 'Payment past due',
    message:
      "Your first payment didn't go through, so the company isn't open yet. Resume the checkout to pay.",
  },
  cancelled: {
    icon: CreditCard,
    title: 'Plan canceled',
    message:
      'The plan was canceled before its first payment. Resume the checkout to start it, or discard it.',
  },
};

export function CheckoutView({ checkout }: { checkout: Checkout }): ReactNode {
  return (
    <CompanyFrame
      topBar={<CompanyHeading caption="New company" name={checkout.companyName} />}
      footer={
        <CompanyActionButton
          label="Resume checkout"
          icon={ExternalLink}
          errorTitle="Couldn't open the website"
          runAction={() => Linking.openURL(checkout.url)}
        />
      }
    >
      <Section>
        <EmptyState {...CHECKOUT_STATES[checkout.planStatus ?? 'active']} />
      </Section>
      <CompanyActionButton
        label="Discard checkout"
        variant="plain"
        errorTitle="Couldn't discard the checkout"
        confirmation={DISCARD_CONFIRMATION}
        runAction={(sendCommand) => sendCommand('DELETE', '/companies/checkout')}
      />
    </CompanyFrame>
  );
}
