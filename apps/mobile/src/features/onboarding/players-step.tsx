import { useTeam } from "@football/client/catalog";
import { Chips } from "@football/ui/chips";
import { EmptyState } from "@football/ui/empty-state";
import UserSearch from "lucide-react-native/icons/user-search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { playerTarget, useFollows } from "../follows/use-follows";
import { FollowGrid } from "../follows/follow-grid";
import { FollowStep } from "./follow-step";

// Fans mostly follow those who score.
const positionOrder = ["forward", "midfielder", "defender", "goalkeeper", null];

function Squad({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation("onboarding");
  const names = useNames();
  return (
    <QueryView query={useTeam(teamId)}>
      {({ squad }) => (
        <FollowGrid
          candidates={[...squad]
            .sort((a, b) => positionOrder.indexOf(a.position) - positionOrder.indexOf(b.position))
            .map((player) => ({
              target: playerTarget(player),
              note: player.position ? names.position(player.position) : undefined,
            }))}
          empty={{ icon: UserSearch, title: t("players.start") }}
        />
      )}
    </QueryView>
  );
}

function FollowedSquads(): ReactNode {
  const { t } = useTranslation("onboarding");
  const names = useNames();
  const options = useFollows()
    .filter(({ targetType }) => targetType === "team")
    .map((team) => ({ value: team.targetId, label: names.team(team) }));
  const [teamId, setTeamId] = useState(options[0]?.value);

  if (!teamId) return <EmptyState icon={UserSearch} title={t("players.start")} />;
  return (
    <>
      <Chips label={t("players.yourTeams")} options={options} value={teamId} onChange={setTeamId} />
      <Squad key={teamId} teamId={teamId} />
    </>
  );
}

export function PlayersStep(): ReactNode {
  const { t } = useTranslation("onboarding");
  const names = useNames();
  return (
    <FollowStep
      title={t("players.title")}
      text={t("players.text")}
      searchLabel={t("players.search")}
      candidatesIn={({ players }) =>
        players.map((player) => ({
          target: playerTarget(player),
          note: player.team ? names.team(player.team) : undefined,
        }))
      }
      suggestions={<FollowedSquads />}
    />
  );
}
