import { useSelections } from "@football/client/lineups";
import { useServerNow } from "@football/client/server-clock";
import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { MINUTE, SECOND } from "@football/domain/time";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { Column, type StackProps } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openMatch } from "../../../navigation/links";
import { Headlines } from "./headlines";
import { KeepOrChange } from "./keep-or-change";

export interface PickTeamNewsProps extends StackProps {
  match: Match;
  /** Without a saved pick there is nothing to keep. */
  pick?: Prediction;
  /** On the match's own Predict tab, where the steppers above it change the pick. */
  onMatch?: boolean;
}

/** What the announced lineups mean for a pick, while it can still change. */
export function PickTeamNews({ match, pick, onMatch, ...frame }: PickTeamNewsProps): ReactNode {
  const { t } = useTranslation("lineups");
  const selections = useSelections(match, 2).data?.items ?? [];
  const left = Date.parse(match.kickoff) - useServerNow(5 * SECOND);
  if (left <= 0) return null;
  const timeLeft = t("notice.timeLeft", { count: Math.max(1, Math.floor(left / MINUTE)) });
  return (
    <Column
      gap="$sm"
      padding="$md"
      paddingTop={0}
      borderRadius="$box"
      backgroundColor="$highlight"
      {...frame}
    >
      <Pressable
        role="link"
        flexDirection="row"
        alignItems="center"
        gap="$sm"
        paddingTop="$sm"
        onPress={() =>
          onMatch ? router.setParams({ tab: "lineups" }) : openMatch(match.id, "lineups")
        }
      >
        <Icon icon={Shirt} size={18} color="link" />
        <Column flex={1}>
          <Text variant="label" color="$link">
            {t("notice.out")}
          </Text>
          <Text variant="caption" muted>
            {timeLeft}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="link" />
      </Pressable>
      <Headlines match={match} selections={selections} />
      {pick && (
        <KeepOrChange
          pick={pick}
          onChange={onMatch ? undefined : () => openMatch(match.id, "predict")}
        />
      )}
    </Column>
  );
}
