import type { MatchDetail } from "@football/domain/api/matches";
import { halfPitchWithin } from "@football/domain/pitch-geometry";
import { scoreText } from "@football/domain/score-text";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  PICTURE_PIXELS,
  PictureBadge,
  pictureColors,
  PictureText,
  px,
} from "../../../components/picture-parts";
import { CONTENT_PIXELS } from "../../../components/share-picture";
import { useFormat } from "../../../i18n/use-format";
import { useNames } from "../../../i18n/use-names";
import { canDraw } from "../elevens";
import { Half, rowsOf } from "../pitch";
import { keyOf, type Side } from "../sides";

const HEAD_PIXELS = 160;
const BODY_PIXELS = CONTENT_PIXELS - HEAD_PIXELS;
/** The screen's own pitch is drawn at half the size and enlarged, with its marks and names. */
const ZOOM = 2;

function Board({ side }: { side: Side }): ReactNode {
  const half = halfPitchWithin(PICTURE_PIXELS / ZOOM, BODY_PIXELS / ZOOM, rowsOf(side));
  // Shirts instead of photos, which a capture cannot always read.
  const eleven = side.eleven && {
    ...side.eleven,
    starters: side.eleven.starters.map((player) => ({ ...player, photoUrl: null })),
  };
  return (
    <View
      style={{ position: "absolute", transformOrigin: "0 0", transform: [{ scale: px(ZOOM) }] }}
    >
      <Half side={{ ...side, eleven }} half={half} end="bottom" layer="match" />
    </View>
  );
}

function Names({ side }: { side: Side }): ReactNode {
  return (
    <View style={{ flex: 1, justifyContent: "space-evenly", paddingBottom: px(20) }}>
      {side.eleven?.starters.map((player) => (
        <View key={keyOf(player)} style={{ flexDirection: "row", gap: px(34) }}>
          <View style={{ width: px(150) }}>
            <PictureText size={42} align="right" color={pictureColors.onNavyMuted}>
              {String(player.number ?? "")}
            </PictureText>
          </View>
          <PictureText size={42} align="left">
            {player.name}
          </PictureText>
        </View>
      ))}
    </View>
  );
}

interface LineupPictureProps {
  match: MatchDetail;
  side: Side;
  heading: string;
}

export function LineupPicture({ match, side, heading }: LineupPictureProps): ReactNode {
  const names = useNames();
  const format = useFormat();
  const { homeScore: home, awayScore: away } = match;
  const name = names.team(side.team);
  const middle = home === null || away === null ? "–" : scoreText({ home, away });
  const fixture = `${names.shortTeam(match.homeTeam)} ${middle} ${names.shortTeam(match.awayTeam)}`;
  const title = [names.shortTeam(side.team), heading].join(" · ");
  return (
    <>
      <View
        style={{
          height: px(HEAD_PIXELS),
          flexDirection: "row",
          alignItems: "center",
          gap: px(28),
          paddingHorizontal: px(44),
          backgroundColor: pictureColors.navyDeep,
        }}
      >
        <PictureBadge name={name} url={side.team.badgeUrl} size={112} />
        <View style={{ flex: 1 }}>
          <PictureText size={title.length > 24 ? 34 : 46} weight="bold" align="left">
            {title}
          </PictureText>
          <PictureText size={26} weight="regular" align="left" color={pictureColors.onNavyMuted}>
            {`${fixture} · ${format.date(match.kickoff)}`}
          </PictureText>
        </View>
        <PictureText size={34}>{side.eleven?.formation ?? ""}</PictureText>
      </View>
      <View style={{ flex: 1 }}>
        {canDraw(side) ? <Board side={side} /> : <Names side={side} />}
      </View>
    </>
  );
}
