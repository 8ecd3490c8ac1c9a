import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { FlatList, StyleSheet } from "react-native";
import { SIZE } from "@/constants/theme";
import { useBottomClearance } from "@/hooks/use-layout";
import { Pending, StaleNotice, type QueryProgress } from "./Pending";
import { Spinner } from "./Spinner";

interface Props<Item> {
  query: QueryProgress & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  /** What pulling down does, if more than asking again. */
  onRefresh?: () => unknown;
  ref?: Ref<FlatList<Item>>;
}

/** An endless list over a paged query, with its loading, empty, offline and failed states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  empty,
  onRefresh = query.refetch,
  ref,
}: Props<Item>): ReactNode {
  const [pulled, setPulled] = useState(false);
  const paddingBottom = SIZE.pagePadding + useBottomClearance();

  async function refresh(): Promise<void> {
    setPulled(true);
    await onRefresh();
    setPulled(false);
  }

  return (
    <FlatList
      ref={ref}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? empty : <Pending query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : <StaleNotice query={query} />}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      refreshing={pulled && !query.isPaused}
      onRefresh={() => void refresh()}
      // The default of 21 viewports mounts over 100 rows, and downloads a thumbnail for each.
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 8,
    width: "100%",
    maxWidth: SIZE.column,
    alignSelf: "center",
    paddingTop: 4,
    paddingHorizontal: SIZE.pagePadding,
  },
});
