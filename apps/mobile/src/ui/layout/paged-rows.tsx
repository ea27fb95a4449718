import { useState, type ReactNode } from 'react';
import { Button } from '../controls/button';

const PAGE_SIZE = 50;

interface PagedRowsProps<Item> {
  items: Item[];
  initialRowCount: number;
  renderItem: (item: Item, index: number) => ReactNode;
}

/** The first `items` of a Section, and a button that shows more. */
export function PagedRows<Item>({
  items,
  initialRowCount,
  renderItem,
}: PagedRowsProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const nextPageSize = Math.min(items.length - rowCount, PAGE_SIZE);
  return (
    <>
      {items.slice(0, rowCount).map(renderItem)}
      {nextPageSize > 0 && (
        <Button
          variant="plain"
          label={`Show ${nextPageSize} more`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
