import { toEstateTime } from '@serambi/contracts/common';
import { isSameDay } from 'date-fns/isSameDay';

export interface DayEntry<Item> {
  item: Item;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Marks where each Singapore day starts and ends in a flat list, which can then be virtualized. */
export function groupByDay<Item extends { at: string }>(items: Item[]): DayEntry<Item>[] {
  const dayStarts = items.map((item, index) => {
    const previousItem = items[index - 1];
    return !previousItem || !isSameDay(toEstateTime(previousItem.at), toEstateTime(item.at));
  });
  return items.map((item, index) => ({
    item,
    isFirstOfDay: dayStarts[index] ?? true,
    isLastOfDay: dayStarts[index + 1] ?? true,
  }));
}
