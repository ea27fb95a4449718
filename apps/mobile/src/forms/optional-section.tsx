import Plus from 'lucide-react-native/icons/plus';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ListRow } from '../ui/layout/list-row';
import { Section } from '../ui/layout/section';

interface OptionalSectionProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  hasValue: boolean;
}

/** One row until the pilot opens it or one of its fields has a value. It then stays open. */
export function OptionalSection({
  title,
  subtitle,
  hasValue,
  children,
}: OptionalSectionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(hasValue);
  if (hasValue && !isOpen) setIsOpen(true);

  if (!isOpen) {
    return (
      <Section>
        <ListRow
          icon={Plus}
          title={title}
          subtitle={subtitle}
          isExpanded={false}
          onPress={() => setIsOpen(true)}
        />
      </Section>
    );
  }
  return (
    <Section title={title} detail="Optional" isPadded>
      {children}
    </Section>
  );
}
