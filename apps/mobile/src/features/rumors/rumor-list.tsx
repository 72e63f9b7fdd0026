import { itemsOfPages } from "@football/client/pages";
import { type RumorQuery, useRumorBoard } from "@football/client/rumors";
import type { Rumor } from "@football/domain/api/rumors";
import { Column } from "@football/ui/stack";
import { space } from "@football/ui/theme";
import { LongList } from "@football/ui/long-list";
import type { ReactElement, ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import { RumorCard, RumorCardSkeletons } from "./rumor-card";

function renderRumor(rumor: Rumor): ReactElement {
  return (
    <Column paddingBottom="$md">
      <RumorCard rumor={rumor} />
    </Column>
  );
}

export function RumorList({ query, empty }: { query: RumorQuery; empty: ReactElement }): ReactNode {
  const board = useRumorBoard(query);
  const skeleton = (
    <Column paddingHorizontal="$lg" paddingTop="$xs">
      <RumorCardSkeletons count={5} />
    </Column>
  );
  return (
    <QueryView query={board} skeleton={skeleton}>
      {({ pages }) => (
        <LongList
          // A new filter starts from the top.
          key={JSON.stringify(query)}
          items={itemsOfPages(pages)}
          keyOf={({ id }) => id}
          renderItem={renderRumor}
          rowHeight={170}
          empty={empty}
          footer={board.isFetchingNextPage && <RumorCardSkeletons count={1} />}
          inset={{ paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xs }}
          onEndReached={() => {
            if (board.hasNextPage && !board.isFetching) void board.fetchNextPage();
          }}
        />
      )}
    </QueryView>
  );
}
