import type { Recap } from "@football/domain/api/league-tables";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { View } from "react-native";
import { pictureColors as colors, PictureText, px } from "../../../components/picture-parts";
import { useProfile } from "../../accounts/use-profile";
import { useRoundWords } from "../round-words";
import { useRecapWords } from "./recap-words";

export function RecapPicture({ name, recap }: { name: string; recap: Recap }): ReactNode {
  // Others will read it, so the user's own place goes under their name.
  const { title, winners, points, facts } = useRecapWords(recap, useProfile()?.displayName ?? "");
  const round = useRoundWords().title(recap.round);
  return (
    <View style={{ flex: 1, justifyContent: "space-between", padding: px(50) }}>
      <View>
        <PictureText size={name.length > 24 ? 42 : 52} weight="bold">
          {name}
        </PictureText>
        <PictureText size={34} weight="regular" color={colors.onNavyMuted}>
          {round}
        </PictureText>
      </View>
      <View style={{ alignItems: "center" }}>
        <Trophy size={px(110)} color={colors.yellowCard} />
        <PictureText size={winners.length > 20 ? 46 : 76} weight="bold">
          {winners}
        </PictureText>
        <PictureText size={38} color={colors.yellowCard}>{`${title} · ${points}`}</PictureText>
      </View>
      <View
        style={{
          gap: px(18),
          padding: px(32),
          borderRadius: px(36),
          backgroundColor: colors.navyDeep,
        }}
      >
        {facts.map(({ icon: Shape, label, text }) => (
          <View key={label} style={{ flexDirection: "row", alignItems: "center", gap: px(28) }}>
            <Shape size={px(52)} color={colors.onNavyMuted} />
            <View style={{ flex: 1 }}>
              <PictureText size={26} weight="regular" align="left" color={colors.onNavyMuted}>
                {label}
              </PictureText>
              <PictureText size={text.length > 42 ? 27 : 34} align="left">
                {text}
              </PictureText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
