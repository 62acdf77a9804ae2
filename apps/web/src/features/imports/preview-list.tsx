import { Button } from '@serambi/ui-web';
import { type ReactElement, type ReactNode, useState } from 'react';

const BATCH_SIZE = 100;

interface PreviewListProps<Item> {
  label: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

/** A list that can hold a whole file's rows, and renders them a batch at a time. */
export function PreviewList<Item>({
  label,
  items,
  renderItem,
}: PreviewListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(BATCH_SIZE);
  return (
    <>
      <ul aria-label={label} className="divide-y rounded-control border text-sm">
        {[...items.slice(0, visibleCount).entries()].map(([index, item]) => (
          <li key={index} className="flex items-center justify-between gap-4 px-4 py-2.5">
            {renderItem(item)}
          </li>
        ))}
      </ul>
      {visibleCount < items.length && (
        <Button variant="ghost" onClick={() => setVisibleCount(visibleCount + BATCH_SIZE)}>
          Show more
        </Button>
      )}
    </>
  );
}
