import type { Article } from "@football/domain/api/news";
import { Icon } from "@football/ui/icon";
import { RemoteImage } from "@football/ui/remote-image";
import { Row } from "@football/ui/stack";
import { useColors } from "@football/ui/theme-provider";
import Newspaper from "lucide-react-native/icons/newspaper";
import type { ReactNode } from "react";
import { ClubPanel } from "./club-panel";

interface ArticleImageProps {
  article: Article;
  large?: boolean;
  borderRadius?: number;
  /** For an article that has been read. */
  faded?: boolean;
}

const BADGE = { width: 42, height: 42, borderRadius: 0, objectFit: "contain" } as const;

const shapes = {
  large: { width: "100%", aspectRatio: 16 / 9 },
  small: { width: "30%", maxWidth: 132, aspectRatio: 1.45 },
} as const;

/** The article's picture or, without one, a panel with its team's badge. */
export function ArticleImage(props: ArticleImageProps): ReactNode {
  const { article, large = false, borderRadius = 0, faded } = props;
  const { imageUrl, teams } = article;
  const backgroundColor = useColors()[large ? "navy" : "track"];
  const frame = { ...shapes[large ? "large" : "small"], borderRadius, opacity: faded ? 0.5 : 1 };
  const badge = teams.find(({ badgeUrl }) => badgeUrl)?.badgeUrl;
  return (
    <RemoteImage url={imageUrl} style={{ ...frame, backgroundColor, objectFit: "cover" }}>
      {large ? (
        <ClubPanel teams={teams} {...frame} />
      ) : (
        <Row aria-hidden justifyContent="center" backgroundColor={backgroundColor} {...frame}>
          <RemoteImage url={badge} style={BADGE}>
            <Icon icon={Newspaper} size={28} color="outline" />
          </RemoteImage>
        </Row>
      )}
    </RemoteImage>
  );
}
