import { useTeamRumors } from "@football/client/rumors";
import { SectionTitle } from "@football/ui/section-title";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RumorRows } from "./rumor-rows";

/** A team's Ins and Outs. A side with no rumor takes no room. */
export function TeamTransfers({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation("rumors");
  const { data } = useTeamRumors(teamId);
  return (["ins", "outs"] as const).map((side) =>
    data?.[side].length ? (
      <Fragment key={side}>
        <SectionTitle title={t(`team.${side}`)} />
        <RumorRows rumors={data[side]} view={side} />
      </Fragment>
    ) : null,
  );
}
