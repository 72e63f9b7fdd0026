import { itemsOfPages } from "@football/client/pages";
import { type RumorQuery, useRumorBoard } from "@football/client/rumors";
import { Column } from "@football/ui/stack";
import { space } from "@football/ui/theme";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import { useRefresh } from "../../components/use-refresh";
import { RumorCard, RumorCardSkeletons } from "./rumor-card";

function Gap(): ReactNode {
  return <Column height={space.md} />;
}

export function RumorList({ query, empty }: { query: RumorQuery; empty: ReactElement }): ReactNode {
  const board = useRumorBoard(query);
  const refresh = useRefresh(board.refetch);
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
          data={itemsOfPages(pages)}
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
          {...refresh}
          onEndReached={() => {
            if (board.hasNextPage && !board.isFetching) void board.fetchNextPage();
          }}
        />
      )}
    </QueryView>
  );
}
