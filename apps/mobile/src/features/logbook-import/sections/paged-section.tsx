import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '../../../ui/controls/button';
import { Section } from '../../../ui/layout/section';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 50;

interface PagedSectionProps<Item> extends PropsWithChildren {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Shows `children`, the first `items` and more on request. Without items it shows nothing. */
export function PagedSection<Item>({
  title,
  items,
  renderItem,
  children,
}: PagedSectionProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={title} detail={items.length.toLocaleString('en-US')}>
      {children}
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label={`Show more ${title.toLowerCase()}`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
