import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { Section } from '../../ui/layout/section';
import { AttentionRow } from '../../ui/status/attention-row';
import { useAttentionItems } from './use-attention-items';

const COLLAPSED_ROW_COUNT = 3;

/** While collapsed, it shows the first rows and every `danger` row. */
export function AttentionSection(): ReactNode {
  const items = useAttentionItems();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const visibleItems = items.filter(
    ({ tone }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || tone === 'danger',
  );
  const hiddenCount = items.length - visibleItems.length;
  return (
    <Section title="Needs attention">
      {visibleItems.map((item) => (
        <AttentionRow key={item.key} item={item} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={`Show ${hiddenCount} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
