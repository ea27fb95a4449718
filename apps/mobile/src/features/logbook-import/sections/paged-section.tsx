import type { PropsWithChildren, ReactNode } from 'react';
import { PagedRows } from '../../../ui/layout/paged-rows';
import { Section } from '../../../ui/layout/section';

const INITIAL_ROW_COUNT = 3;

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
  if (items.length === 0) return null;
  return (
    <Section title={title} detail={items.length.toLocaleString('en-US')}>
      {children}
      <PagedRows items={items} initialRowCount={INITIAL_ROW_COUNT} renderItem={renderItem} />
    </Section>
  );
}
