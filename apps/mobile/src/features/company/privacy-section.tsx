import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';

export const REQUEST_DISCLOSURE =
  'A request shows the owner your name, email address and certificate number.';

export function PrivacySection(): ReactNode {
  return (
    <Section title="What a company sees">
      <ListRow
        icon={Tag}
        title="Only the flights you tag"
        subtitle="Tag a flight in its log entry, with or without signal."
      />
      <ListRow
        icon={EyeOff}
        title="Never your IMSAFE answers"
        subtitle="The owner sees the rest of a checklist that you fly for the company. Any other shows only as Go or No-go on a tagged flight."
      />
      <ListRow
        icon={BookOpen}
        title="Your logbook stays yours"
        subtitle="If you leave, the company keeps seeing your tagged flights up to that day."
      />
    </Section>
  );
}
