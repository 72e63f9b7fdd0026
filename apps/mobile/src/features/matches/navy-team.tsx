import type { TeamSummary } from "@football/domain/api/catalog";
import { sizeForWholeWords } from "@football/domain/pitch-names";
import { TeamBadge } from "@football/ui/avatar";
import { Text } from "@football/ui/text";
import { space } from "@football/ui/theme";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useNames } from "../../i18n/use-names";

const USUAL_SIZE = 14;
const SMALLEST_SIZE = 10;

/** A badge over a name. Rather than break a word, it takes the short name, then smaller letters. */
export function NavyTeam({ team, size }: { team: TeamSummary; size: number }): ReactNode {
  const names = useNames();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fitting = (name: string): number => sizeForWholeWords(name, width / fontScale);
  const name = fitting(names.team(team)) >= USUAL_SIZE ? names.team(team) : names.shortTeam(team);
  return (
    <View
      style={{ alignItems: "center", gap: space.xs }}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || Infinity)}
    >
      <TeamBadge name={name} imageUrl={team.badgeUrl} size={size} />
      <Text
        variant="label"
        fontSize={Math.max(SMALLEST_SIZE, Math.min(USUAL_SIZE, fitting(name)))}
        color="$onNavy"
        centered
        maxWidth="100%"
      >
        {name}
      </Text>
    </View>
  );
}
