import { itemsOfPages } from "@football/client/pages";
import { type DealQuery, type RumorQuery, useDeals, useRumorBoard } from "@football/client/rumors";
import { LongList } from "@football/ui/long-list";
import { Column } from "@football/ui/stack";
import { space } from "@football/ui/theme";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import { DealCard } from "./deal-card";
import { MoveCardSkeletons } from "./move-card";
import { RumorCard } from "./rumor-card";

interface MoveListProps<Item> {
  moves: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  cardOf: (item: Item) => ReactElement;
  empty: ReactElement;
}

function MoveList<Item extends { id: string }>({
  moves,
  cardOf,
  empty,
}: MoveListProps<Item>): ReactNode {
  const skeleton = (
    <Column paddingHorizontal="$lg" paddingTop="$xs">
      <MoveCardSkeletons count={5} />
    </Column>
  );
  return (
    <QueryView query={moves} skeleton={skeleton}>
      {({ pages }) => (
        <LongList
          items={itemsOfPages(pages)}
          keyOf={({ id }) => id}
          renderItem={(item) => <Column paddingBottom="$md">{cardOf(item)}</Column>}
          rowHeight={170}
          empty={empty}
          footer={moves.isFetchingNextPage && <MoveCardSkeletons count={1} />}
          inset={{ paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xs }}
          onEndReached={() => {
            if (moves.hasNextPage && !moves.isFetching) void moves.fetchNextPage();
          }}
        />
      )}
    </QueryView>
  );
}

export function RumorList({ query, empty }: { query: RumorQuery; empty: ReactElement }): ReactNode {
  const rumors = useRumorBoard(query);
  return <MoveList moves={rumors} cardOf={(rumor) => <RumorCard rumor={rumor} />} empty={empty} />;
}

export function DealList({ query, empty }: { query: DealQuery; empty: ReactElement }): ReactNode {
  const deals = useDeals(query);
  return <MoveList moves={deals} cardOf={(deal) => <DealCard deal={deal} />} empty={empty} />;
}
