import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../../forms/choice-field';
import { SwitchField } from '../../../forms/switch-field';
import { Button } from '../../../ui/controls/button';
import type { Option } from '../../../ui/controls/options';
import { Section } from '../../../ui/layout/section';
import type { DocumentKind, RecordSharing } from './use-record-sharing';

const DOCUMENT_OPTIONS: Option<DocumentKind>[] = [
  { value: 'report', label: 'One-page report' },
  { value: 'record', label: 'Full record' },
  { value: 'both', label: 'Both' },
];

const SHARE_LABELS: Record<DocumentKind, string> = {
  report: 'Share report',
  record: 'Share record',
  both: 'Share both',
};

interface ShareButtonProps {
  sharing: RecordSharing;
  variant: 'primary' | 'secondary';
}

export function ShareButton({ sharing, variant }: ShareButtonProps): ReactNode {
  return (
    <Button
      variant={variant}
      icon={Share}
      label={SHARE_LABELS[sharing.documentKind]}
      isBusy={sharing.isSharing}
      onPress={sharing.shareDocument}
    />
  );
}

interface ShareRecordSectionProps {
  sharing: RecordSharing;
  /** False if the screen's footer has the `ShareButton`. */
  hasButton: boolean;
}

export function ShareRecordSection({ sharing, hasButton }: ShareRecordSectionProps): ReactNode {
  return (
    <Section isPadded>
      <ChoiceField
        label="What to share"
        options={DOCUMENT_OPTIONS}
        value={sharing.documentKind}
        onChange={sharing.setDocumentKind}
      />
      {sharing.documentKind !== 'report' && (
        <SwitchField
          label="Include IMSAFE answers"
          hint="They are about your health. Without them, only the section's result is shared."
          value={sharing.includesImsafeAnswers}
          onChange={sharing.setIncludesImsafeAnswers}
        />
      )}
      {hasButton && <ShareButton sharing={sharing} variant="secondary" />}
    </Section>
  );
}
