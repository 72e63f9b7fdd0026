import type { Match } from "@football/domain/api/matches";
import { Badge } from "@football/ui/badge";
import { Row } from "@football/ui/stack";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** What a row or card adds under its teams: fresh lineups, and the user's pick. */
export function MatchMarks({ match, onNavy }: { match: Match; onNavy?: boolean }): ReactNode {
  const { t } = useTranslation("matches");
  const lineupsOut = match.lineupsOut && match.status === "scheduled";
  if (!lineupsOut) return null;
  return (
    <Row gap="$xs" flexWrap="wrap" justifyContent={onNavy ? "center" : "flex-start"}>
      <Badge label={t("lineupsOut")} icon={Shirt} tone={onNavy ? "onNavy" : "success"} />
    </Row>
  );
}
