import { type BoardQuery, useRumorBoard } from "@football/client/rumors";
import { Column } from "@football/ui/stack";
import { space } from "@football/ui/theme";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import { RumorCard, RumorCardSkeletons } from "./rumor-card";

function Gap(): ReactNode {
  return <Column height={space.md} />;
}

export function RumorList({ query, empty }: { query: BoardQuery; empty: ReactElement }): ReactNode {
  const board = useRumorBoard(query);
  const skeleton = (
    <Column paddingHorizontal="$lg" paddingTop="$xs">
      <RumorCardSkeletons count={5} />
    </Column>
  );
  return (
    <QueryView query={board} skeleton={skeleton}>
      {({ pages }) => (
        <FlashList
          // A new filter starts from the top.
          key={JSON.stringify(query)}
          // A rumor can move down a page between two requests.
          data={[
            ...new Map(pages.flatMap(({ items }) => items.map((item) => [item.id, item]))).values(),
          ]}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <RumorCard rumor={item} />}
          ItemSeparatorComponent={Gap}
          ListEmptyComponent={empty}
          ListFooterComponent={
            board.isFetchingNextPage ? (
              <Column paddingTop="$md">
                <RumorCardSkeletons count={1} />
              </Column>
            ) : null
          }
          contentContainerStyle={{ padding: space.lg, paddingTop: space.xs }}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={board.isRefetching}
          onRefresh={() => void board.refetch()}
          onEndReached={() => {
            if (board.hasNextPage && !board.isFetching) void board.fetchNextPage();
          }}
        />
      )}
    </QueryView>
  );
}
