import type { MatchDetail } from "@football/domain/api/matches";
import { IconButton } from "@football/ui/icon-button";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSharePicture } from "../../../components/share-picture";
import { useNames } from "../../../i18n/use-names";
import type { Side } from "../sides";
import { LineupPicture } from "./lineup-picture";

const titles = { start: "view.start", now: "view.now", end: "view.end", own: "own.mine" } as const;

interface ShareLineupProps {
  match: MatchDetail;
  side: Side;
  /** Which eleven the side holds. */
  title: keyof typeof titles;
}

export function ShareLineup({ match, side, title }: ShareLineupProps): ReactNode {
  const { t } = useTranslation("lineups");
  const team = useNames().team(side.team);
  const heading = t(titles[title]);
  const { share, busy, capture } = useSharePicture({
    title: `${heading} · ${team}`,
    fileName: `lineup-${match.id}-${side.team.id}`,
    content: <LineupPicture match={match} side={side} heading={heading} />,
  });
  return (
    <>
      <IconButton
        icon={Share2}
        label={t("share", { title: heading, team })}
        color="link"
        disabled={busy}
        onPress={share}
      />
      {capture}
    </>
  );
}
