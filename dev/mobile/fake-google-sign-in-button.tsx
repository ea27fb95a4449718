import { createFakeIdToken, FAKE_ACCOUNTS } from '@drone-pilot/dev-server/fakes/fake-google';
import type { GoogleSignInButtonProps } from '@drone-pilot/mobile/src/app-services';
import { TextField } from '@drone-pilot/mobile/src/forms/text-field';
import { Button } from '@drone-pilot/mobile/src/ui/controls/button';
import { ListRow } from '@drone-pilot/mobile/src/ui/layout/list-row';
import { Section } from '@drone-pilot/mobile/src/ui/layout/section';
import { useState, type ReactNode } from 'react';

/** Replaces Google's account chooser with the fake accounts. Any other name is a new account. */
export function FakeGoogleSignInButton({ isBusy, onIdToken }: GoogleSignInButtonProps): ReactNode {
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const [otherName, setOtherName] = useState('');

  function chooseAccount(accountName: string): void {
    setIsChooserOpen(false);
    onIdToken(createFakeIdToken(accountName));
  }

  if (!isChooserOpen) {
    return (
      <Button label="Sign in with Google" isBusy={isBusy} onPress={() => setIsChooserOpen(true)} />
    );
  }
  return (
    <>
      <TextField
        label="Other account"
        value={otherName}
        onChange={setOtherName}
        returnKeyType="go"
        onSubmitEditing={() => chooseAccount(otherName)}
      />
      <Section title="Development accounts">
        {FAKE_ACCOUNTS.map(({ name, description }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={description}
            onPress={() => chooseAccount(name)}
          />
        ))}
      </Section>
    </>
  );
}
