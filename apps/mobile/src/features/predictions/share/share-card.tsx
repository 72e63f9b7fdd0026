import type { TeamSummary } from "@football/domain/api/catalog";
import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { scoreText } from "@football/domain/score-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  PictureBadge,
  pictureColors as colors,
  PictureText,
  px,
} from "../../../components/picture-parts";
import { useFormat } from "../../../i18n/use-format";
import { useNames } from "../../../i18n/use-names";
import { useProfile } from "../../accounts/use-profile";
import { pickText } from "../../picks/pick-text";

function Side({ team }: { team: TeamSummary }): ReactNode {
  const name = useNames().team(team);
  return (
    <View style={{ width: px(300), height: px(410), alignItems: "center", gap: px(24) }}>
      <PictureBadge name={name} url={team.badgeUrl} size={230} />
      <PictureText size={name.length > 24 ? 30 : 38}>{name}</PictureText>
    </View>
  );
}

export function ShareCard({ match, pick }: { match: Match; pick: Prediction }): ReactNode {
  const { t } = useTranslation("predictions");
  const format = useFormat();
  const names = useNames();
  const author = useProfile()?.displayName ?? "";
  // Hair spaces, or at this size the dash runs into the digits.
  const score = pickText(pick).replace("–", "\u200a–\u200a");
  const outcome =
    pick.result && pick.points !== null
      ? `${t("share.result", { score: scoreText(pick.result) })} · ${t("points", { count: pick.points })}`
      : null;
  return (
    <View
      style={{
        flex: 1,
        alignItems: "center",
        justifyContent: "space-between",
        paddingTop: px(80),
        paddingBottom: px(50),
      }}
    >
      <View style={{ gap: px(10), paddingHorizontal: px(60) }}>
        <PictureText size={60} weight="bold">
          {t("share.title")}
        </PictureText>
        <PictureText size={34} weight="regular" color={colors.onNavyMuted}>
          {`${names.distinctCompetition(match.competitionId)} · ${format.date(match.kickoff)}`}
        </PictureText>
      </View>
      <View style={{ flexDirection: "row", paddingTop: px(50) }}>
        <Side team={match.homeTeam} />
        <View style={{ width: px(400), height: px(230), justifyContent: "center" }}>
          <PictureText size={score.length > 5 ? 115 : 175} weight="bold">
            {score}
          </PictureText>
        </View>
        <Side team={match.awayTeam} />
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
            <PictureText
              size={42}
              weight="bold"
              color={pick.points ? colors.success : colors.navyDeep}
            >
              {outcome}
            </PictureText>
          </View>
        )}
        <PictureText size={36} color={colors.onNavyMuted}>
          {author}
        </PictureText>
      </View>
    </View>
  );
}
