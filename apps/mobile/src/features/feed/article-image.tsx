import type { Article } from "@football/domain/api/news";
import { TeamBadge } from "@football/ui/avatar";
import { Icon } from "@football/ui/icon";
import { RemoteImage } from "@football/ui/remote-image";
import { Row } from "@football/ui/stack";
import { useColors } from "@football/ui/theme-provider";
import Newspaper from "lucide-react-native/icons/newspaper";
import type { ReactNode } from "react";

interface ArticleImageProps {
  article: Article;
  large?: boolean;
  borderRadius?: number;
  /** For an article that has been read. */
  faded?: boolean;
}

const shapes = {
  large: { width: "100%", aspectRatio: 16 / 9 },
  small: { width: "30%", maxWidth: 132, aspectRatio: 1.45 },
} as const;

/** The article's picture or, without one, a tinted panel with the badges of its teams. */
export function ArticleImage(props: ArticleImageProps): ReactNode {
  const { article, large = false, borderRadius = 0, faded } = props;
  const { imageUrl, teams } = article;
  const backgroundColor = useColors()[large ? "navy" : "track"];
  const frame = {
    ...shapes[large ? "large" : "small"],
    borderRadius,
    backgroundColor,
    opacity: faded ? 0.5 : 1,
  };
  const badges = teams.filter(({ badgeUrl }) => badgeUrl).slice(0, large ? 2 : 1);
  return (
    <RemoteImage url={imageUrl} style={{ ...frame, objectFit: "cover" }}>
      <Row aria-hidden justifyContent="center" gap="$xl" {...frame}>
        {badges.map(({ id, name, badgeUrl }) => (
          <TeamBadge key={id} name={name} imageUrl={badgeUrl} size={large ? 72 : 42} />
        ))}
        {badges.length === 0 && (
          <Icon icon={Newspaper} size={large ? 56 : 28} color={large ? "onNavyMuted" : "outline"} />
        )}
      </Row>
    </RemoteImage>
  );
}
