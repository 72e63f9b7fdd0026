import type { Match } from "@football/domain/api/matches";
import { Badge } from "@football/ui/badge";
import { Row } from "@football/ui/stack";
import Shirt from "lucide-react-native/icons/shirt";
import Target from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PickMark } from "../picks/use-pick-mark";

interface MatchMarksProps {
  match: Match;
  pick: PickMark | undefined;
  onNavy?: boolean;
}

/** What a row or card adds under its teams: fresh lineups, and the user's pick. */
export function MatchMarks({ match, pick, onNavy }: MatchMarksProps): ReactNode {
  const { t } = useTranslation("matches");
  const lineupsOut = match.lineupsOut && match.status === "scheduled";
  if (!lineupsOut && !pick) return null;
  return (
    <Row gap="$xs" flexWrap="wrap" justifyContent={onNavy ? "center" : "flex-start"}>
      {lineupsOut && (
        <Badge label={t("lineupsOut")} icon={Shirt} tone={onNavy ? "onNavy" : "success"} />
      )}
      {pick && (
        <Badge
          label={pick.label}
          icon={Target}
          tone={onNavy ? "onNavy" : pick.tone}
          maxWidth="100%"
        />
      )}
    </Row>
  );
}
