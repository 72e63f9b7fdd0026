import { useHomeShirt } from "@football/client/news";
import type { TeamSummary } from "@football/domain/api/catalog";
import { RemoteImage } from "@football/ui/remote-image";
import { Column, Row, type StackProps } from "@football/ui/stack";
import { useColors } from "@football/ui/theme-provider";
import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { useFollows } from "../follows/use-follows";
import { type ClubLook, clubLook } from "./club-look";

const BADGE = { width: 52, height: 52, borderRadius: 0, objectFit: "contain" } as const;

/** The colours of the first of these teams that the reader follows, or else of the first. */
export function useClubLook(teams: TeamSummary[]): ClubLook {
  const follows = useFollows();
  const isFollowed = ({ id }: TeamSummary): boolean =>
    follows.some(({ targetType, targetId }) => targetType === "team" && targetId === id);
  const shirt = useHomeShirt((teams.find(isFollowed) ?? teams[0])?.id);
  return clubLook(shirt, useColors());
}

interface ClubPanelProps extends StackProps {
  teams: TeamSummary[];
}

/** Stands for a picture: a corner arc and a scarf in the club's colours, behind the teams' badges. */
export function ClubPanel({ teams, ...frame }: ClubPanelProps): ReactNode {
  const { ground, bands } = useClubLook(teams);
  return (
    <Column aria-hidden position="relative" overflow="hidden" backgroundColor={ground} {...frame}>
      <Column position="absolute" top={0} right={0}>
        <Svg width={260} height={110}>
          <Circle cx={260} cy={0} r={108} fill="#ffffff" fillOpacity={0.07} />
          <Path d="M150 0h40l70 70v40z" fill={bands[0]} />
          <Path d="M190 0h14l56 56v14z" fill={bands[1]} />
          <Path d="M204 0h40l16 16v40z" fill={bands[0]} />
        </Svg>
      </Column>
      <Row position="relative" gap="$md" padding="$md">
        {teams.slice(0, 2).map(({ id, badgeUrl }) => (
          <RemoteImage key={id} url={badgeUrl} style={BADGE}>
            {null}
          </RemoteImage>
        ))}
      </Row>
    </Column>
  );
}
