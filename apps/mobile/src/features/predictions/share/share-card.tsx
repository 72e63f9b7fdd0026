import { useIsDemo } from "@football/client/health";
import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { scoreText } from "@football/domain/score-text";
import { initials } from "@football/ui/avatar";
import { Text, type TextProps } from "@football/ui/text";
import { themes } from "@football/ui/theme";
import { Image } from "expo-image";
import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";
import { useFormat } from "../../../i18n/use-format";
import { useNames } from "../../../i18n/use-names";
import { pickText } from "../../picks/pick-text";

export const CARD_PIXELS = 1080;

// The picture is the same for everyone: it ignores dark mode, text size and screen density.
const colors = themes.light;
const px = (pixels: number): number => pixels / PixelRatio.get();

interface LineProps {
  size: number;
  weight?: TextProps["weight"];
  color?: string;
  children: string;
}

function Line({
  size,
  weight = "semibold",
  color = colors.onNavy,
  children,
}: LineProps): ReactNode {
  const style = { color, fontSize: px(size), lineHeight: px(size * 1.3) };
  return (
    <Text allowFontScaling={false} weight={weight} centered {...style}>
      {children}
    </Text>
  );
}

interface SideProps {
  name: string;
  badge: string | null;
  onSettled: () => void;
}

function Side({ name, badge, onSettled }: SideProps): ReactNode {
  const [loaded, setLoaded] = useState(false);
  const disc = { width: px(230), height: px(230), borderRadius: px(115) };
  return (
    <View style={{ width: px(300), height: px(410), alignItems: "center", gap: px(24) }}>
      <View
        style={[
          disc,
          { alignItems: "center", justifyContent: "center", backgroundColor: colors.onNavy },
        ]}
      >
        {!loaded && (
          <Line size={80} weight="bold" color={colors.navyDeep}>
            {initials(name)}
          </Line>
        )}
        {badge && (
          <Image
            source={badge}
            contentFit="contain"
            style={{ position: "absolute", width: px(156), height: px(156) }}
            onLoad={() => {
              setLoaded(true);
              onSettled();
            }}
            onError={onSettled}
          />
        )}
      </View>
      <Line size={name.length > 24 ? 30 : 38}>{name}</Line>
    </View>
  );
}

export interface Badges {
  home: string | null;
  away: string | null;
}

interface ShareCardProps {
  ref: Ref<View>;
  match: Match;
  pick: Prediction;
  author: string;
  badges: Badges;
  /** Called for each badge, once it has loaded or failed. */
  onBadgeSettled: () => void;
}

export function ShareCard({
  ref,
  match,
  pick,
  author,
  badges,
  onBadgeSettled,
}: ShareCardProps): ReactNode {
  const { t } = useTranslation(["predictions", "common"]);
  const format = useFormat();
  const names = useNames();
  const isDemo = useIsDemo();
  // Hair spaces, or at this size the dash runs into the digits.
  const score = pickText(pick).replace("–", "\u200a–\u200a");
  const outcome =
    pick.result && pick.points !== null
      ? `${t("share.result", { score: scoreText(pick.result) })} · ${t("points", { count: pick.points })}`
      : null;
  return (
    <View
      ref={ref}
      testID="share-card"
      // Android drops a view that only lays out its children, and then cannot capture it.
      collapsable={false}
      style={{
        width: px(CARD_PIXELS),
        height: px(CARD_PIXELS),
        alignItems: "center",
        justifyContent: "space-between",
        paddingTop: px(80),
        backgroundColor: colors.navy,
      }}
    >
      <View style={{ gap: px(10), paddingHorizontal: px(60) }}>
        <Line size={60} weight="bold">
          {t("share.title")}
        </Line>
        <Line size={34} weight="regular" color={colors.onNavyMuted}>
          {`${names.distinctCompetition(match.competitionId)} · ${format.date(match.kickoff)}`}
        </Line>
      </View>
      <View style={{ flexDirection: "row", paddingTop: px(50) }}>
        <Side name={names.team(match.homeTeam)} badge={badges.home} onSettled={onBadgeSettled} />
        <View style={{ width: px(400), height: px(230), justifyContent: "center" }}>
          <Line size={score.length > 5 ? 115 : 175} weight="bold">
            {score}
          </Line>
        </View>
        <Side name={names.team(match.awayTeam)} badge={badges.away} onSettled={onBadgeSettled} />
      </View>
      <View
        style={{ height: px(160), gap: px(16), alignItems: "center", justifyContent: "center" }}
      >
        {outcome && (
          <View
            style={{
              paddingHorizontal: px(40),
              paddingVertical: px(16),
              borderRadius: px(44),
              backgroundColor: pick.points ? colors.successFill : colors.onNavyMuted,
            }}
          >
            <Line size={42} weight="bold" color={pick.points ? colors.success : colors.navyDeep}>
              {outcome}
            </Line>
          </View>
        )}
        <Line size={36} color={colors.onNavyMuted}>
          {author}
        </Line>
      </View>
      <View style={{ alignSelf: "stretch", padding: px(36), backgroundColor: colors.navyDeep }}>
        <Line size={38} weight="bold">
          {isDemo ? `${t("common:appName")} · ${t("common:demoData")}` : t("common:appName")}
        </Line>
      </View>
    </View>
  );
}
