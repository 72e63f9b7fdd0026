import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { Button } from "@football/ui/button";
import { showToast } from "@football/ui/toast";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { capturableImage, sharePicture } from "../../../device/share";
import { useProfile } from "../../accounts/use-profile";
import { type Badges, CARD_PIXELS, ShareCard } from "./share-card";

// A badge that takes longer stays as initials.
const BADGE_PATIENCE = 1500;
const DRAWING_TIME = 100;

interface ShareButtonProps {
  match: Match;
  pick: Prediction;
}

interface CaptureProps extends ShareButtonProps {
  badges: Badges;
  onDone: () => void;
}

/** Draws the card out of sight, and shares it once its badges are there. */
function Capture({ match, pick, badges, onDone }: CaptureProps): ReactNode {
  const { t } = useTranslation("predictions");
  const author = useProfile()?.displayName ?? "";
  const card = useRef<View>(null);
  const started = useRef(false);
  const [pending, setPending] = useState([badges.home, badges.away].filter(Boolean).length);

  const share = useEffectEvent(() => {
    if (!card.current || started.current) return;
    started.current = true;
    const picture = {
      title: t("share.title"),
      fileName: `prediction-${match.id}`,
      size: CARD_PIXELS,
    };
    void sharePicture(card.current, picture)
      .then((outcome) => outcome === "downloaded" && showToast(t("share.downloaded")))
      .catch(() => showToast(t("share.failed"), { tone: "danger" }))
      .finally(onDone);
  });
  const waiting = pending > 0;
  useEffect(() => {
    const timer = setTimeout(() => share(), waiting ? BADGE_PATIENCE : DRAWING_TIME);
    return () => clearTimeout(timer);
  }, [waiting]);

  return (
    <View aria-hidden style={{ position: "absolute", bottom: 0, left: -4 * CARD_PIXELS }}>
      <ShareCard
        ref={card}
        match={match}
        pick={pick}
        author={author}
        badges={badges}
        onBadgeSettled={() => setPending((count) => count - 1)}
      />
    </View>
  );
}

export function ShareButton({ match, pick }: ShareButtonProps): ReactNode {
  const { t } = useTranslation("predictions");
  const [job, setJob] = useState<{ badges?: Badges }>();

  async function start(): Promise<void> {
    setJob({});
    const [home, away] = await Promise.all([
      capturableImage(match.homeTeam.badgeUrl),
      capturableImage(match.awayTeam.badgeUrl),
    ]);
    setJob({ badges: { home, away } });
  }

  return (
    <>
      <Button
        label={t("share.action")}
        variant="outline"
        icon={Share2}
        flexGrow={1}
        busy={job !== undefined}
        onPress={() => void start()}
      />
      {job?.badges && (
        <Capture match={match} pick={pick} badges={job.badges} onDone={() => setJob(undefined)} />
      )}
    </>
  );
}
