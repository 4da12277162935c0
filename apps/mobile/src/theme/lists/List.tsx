import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ListCell } from './ListCell';
import { Spinner } from '../feedback/Loaded';
import { useRefreshControl } from './use-refresh-control';

interface Props<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'extraData'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Scrolls away with the list: a lead block, filters. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onEndReached?: () => void;
  loadingMore?: boolean;
  onRefresh?: () => Promise<unknown>;
}

const Gap = () => <View className="h-2.5" />;

/** A long list, as the body of a `Screen` with `scroll={false}`. */
export function List<Item>({ items, keyOf, renderItem, header, footer, ...props }: Props<Item>) {
  const refreshControl = useRefreshControl(props.onRefresh);
  return (
    // The list reaches into the screen's margins, or it would clip its cards' shadows.
    <View className="-mx-4 flex-1">
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        getItemType={props.getItemType}
        extraData={props.extraData}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
        ListEmptyComponent={props.empty}
        ListFooterComponent={
          <View className="gap-3 pb-6 pt-3">
            {props.loadingMore && <Spinner />}
            {footer}
          </View>
        }
        contentContainerStyle={{ paddingHorizontal: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onEndReached={props.onEndReached}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        tabIndex={0}
      />
    </View>
  );
}
