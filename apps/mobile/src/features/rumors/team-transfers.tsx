import { useTeamRumors } from "@football/client/rumors";
import { EmptyState } from "@football/ui/empty-state";
import { SectionTitle } from "@football/ui/section-title";
import { Text } from "@football/ui/text";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { DealRows, RumorRows } from "./move-rows";

const sides = [
  { deals: "arrivals", view: "ins" },
  { deals: "departures", view: "outs" },
] as const;

/** A club's window: who came, who left, and then what is only rumored. */
export function TeamTransfers({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation("rumors");
  const period = (
    <Text variant="caption" muted>
      {t("team.period")}
    </Text>
  );
  return (
    <QueryView query={useTeamRumors(teamId)}>
      {(moves) => {
        const recorded = sides.filter(({ deals }) => moves[deals].length > 0);
        // A confirmed rumor stands above as a deal.
        const rumored = sides
          .map(({ view }) => ({ view, rumors: moves[view].filter(({ confirmed }) => !confirmed) }))
          .filter(({ rumors }) => rumors.length > 0);
        if (recorded.length + rumored.length === 0) {
          return (
            <EmptyState icon={ArrowLeftRight} title={t("empty.team")} hint={t("emptyHint.team")} />
          );
        }
        return (
          <>
            {recorded.map(({ deals, view }) => (
              <Fragment key={deals}>
                <SectionTitle title={t(`team.${deals}`)} action={period} />
                <DealRows deals={moves[deals]} view={view} />
              </Fragment>
            ))}
            {rumored.map(({ view, rumors }) => (
              <Fragment key={view}>
                <SectionTitle title={t(`team.${view}`)} />
                <RumorRows rumors={rumors} view={view} />
              </Fragment>
            ))}
          </>
        );
      }}
    </QueryView>
  );
}
