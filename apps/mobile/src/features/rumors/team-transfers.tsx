import { useTeamRumors } from "@football/client/rumors";
import { EmptyState } from "@football/ui/empty-state";
import { SectionTitle } from "@football/ui/section-title";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { RumorRows } from "./rumor-rows";

/** A team's Ins and Outs. */
export function TeamTransfers({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation("rumors");
  return (
    <QueryView query={useTeamRumors(teamId)}>
      {(moves) => {
        const sides = (["ins", "outs"] as const).filter((side) => moves[side].length > 0);
        if (sides.length === 0) {
          return (
            <EmptyState icon={ArrowLeftRight} title={t("empty.title")} hint={t("empty.hint")} />
          );
        }
        return sides.map((side) => (
          <Fragment key={side}>
            <SectionTitle title={t(`team.${side}`)} />
            <RumorRows rumors={moves[side]} view={side} />
          </Fragment>
        ));
      }}
    </QueryView>
  );
}
