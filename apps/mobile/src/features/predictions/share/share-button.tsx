import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { Button } from "@football/ui/button";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSharePicture } from "../../../components/share-picture";
import { ShareCard } from "./share-card";

export function ShareButton({ match, pick }: { match: Match; pick: Prediction }): ReactNode {
  const { t } = useTranslation("predictions");
  const { share, busy, capture } = useSharePicture({
    title: t("share.title"),
    fileName: `prediction-${match.id}`,
    content: <ShareCard match={match} pick={pick} />,
  });
  return (
    <>
      <Button
        label={t("share.action")}
        variant="outline"
        icon={Share2}
        flexGrow={1}
        busy={busy}
        onPress={share}
      />
      {capture}
    </>
  );
}
