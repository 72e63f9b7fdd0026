import { usePicks } from "@football/client/predictions";
import type { MatchDetail } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { Notice } from "@football/ui/notice";
import { Skeleton } from "@football/ui/skeleton";
import { Column } from "@football/ui/stack";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { QueryView } from "../../../components/query-view";
import { useSignedIn } from "../../accounts/use-profile";
import { LineupsNotice } from "../../lineups/lineups-notice";
import { windowOf } from "../match-window";
import { useLockClock } from "../use-lock-clock";
import { usePickNotes } from "../use-pick-notes";
import { CrowdCard, FriendsCard } from "./crowd-cards";
import { ForecastCard } from "./forecast-card";
import { PickCard } from "./pick-card";
import { Receipt } from "./receipt";

interface PickViewProps {
  match: MatchDetail;
  saved: Prediction | undefined;
}

function PickView({ match, saved }: PickViewProps): ReactNode {
  const window = windowOf(match, useLockClock([match]), saved !== undefined);
  const notes = usePickNotes(match, saved, window === "open");
  return (
    <Column gap="$md">
      {notes.map((note) => (
        <Notice key={note} icon={Info} tone="warning" message={note} />
      ))}
      {saved && window !== "open" && <Receipt match={match} pick={saved} />}
      <PickCard match={match} saved={saved} window={window} />
      {window === "open" && <LineupsNotice match={match} pick={saved} onMatch />}
      {window === "open" && <ForecastCard match={match} saved={saved} />}
      {match.playSeen && <FriendsCard match={match} />}
      {match.playSeen && <CrowdCard match={match} />}
    </Column>
  );
}

/** The Predict tab of a match. A guest can set a score, which waits for them to sign in. */
export function PredictTab({ match }: { match: MatchDetail }): ReactNode {
  const signedIn = useSignedIn();
  const picks = usePicks([match], signedIn);
  if (!signedIn) return <PickView match={match} saved={undefined} />;
  return (
    <QueryView query={picks} skeleton={<Skeleton height={280} borderRadius="$box" />}>
      {(items) => (
        <PickView match={match} saved={items.find(({ matchId }) => matchId === match.id)} />
      )}
    </QueryView>
  );
}
