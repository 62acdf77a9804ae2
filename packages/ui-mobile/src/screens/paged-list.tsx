import { screenMargin, spacing } from '@serambi/design-tokens';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Spinner } from '../primitives/spinner';
import { useBottomInset } from './bottom-inset';
import { useRefreshControl } from './use-refresh-control';

const FLOATING_BUTTON_CLEARANCE = 88;

export interface PagedListProps<Item>
  extends Pick<
    FlashListProps<Item>,
    | 'numColumns'
    | 'getItemType'
    | 'maintainVisibleContentPosition'
    | 'onStartReached'
    | 'onScroll'
    | 'testID'
  > {
  items: readonly Item[];
  /** Rows are recycled: derive a row's state from its item, not from `useState`. */
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when `items` is empty: the skeleton, the empty state or the error state. */
  empty?: ReactNode;
  onRefresh?: () => unknown;
  onLoadMore?: () => void;
  isLoadingMore?: boolean;
  /** Space between rows and between columns, in points. */
  gap?: number;
  hasFloatingButton?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with the screen's margins, for a screen with `isScrollable={false}`. */
export function PagedList<Item>({
  items,
  renderItem,
  getKey,
  header,
  footer,
  empty,
  onRefresh,
  onLoadMore,
  isLoadingMore,
  gap = spacing.md,
  hasFloatingButton,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();
  const cellStyle = { paddingHorizontal: gap / 2, paddingBottom: gap };
  const sectionStyle = { ...cellStyle, gap: spacing.md, paddingBottom: spacing.md };

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={[cellStyle, { flexGrow: 1 }]}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={header ? <View style={sectionStyle}>{header}</View> : null}
      ListEmptyComponent={empty ? <View style={sectionStyle}>{empty}</View> : null}
      ListFooterComponent={
        <View style={sectionStyle}>
          {isLoadingMore && <Spinner />}
          {footer}
        </View>
      }
      refreshControl={refreshControl}
      onEndReached={isLoadingMore ? undefined : onLoadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: screenMargin - gap / 2,
        paddingTop: spacing.xs,
        paddingBottom: bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
      }}
      {...listProps}
    />
  );
}
