import type { Article } from "@football/domain/api/news";
import { TeamBadge } from "@football/ui/avatar";
import { Icon } from "@football/ui/icon";
import { RemoteImage } from "@football/ui/remote-image";
import { Row, type StackProps } from "@football/ui/stack";
import Newspaper from "lucide-react-native/icons/newspaper";
import { type ReactNode, useState } from "react";

interface ArticleImageProps extends Omit<StackProps, "children" | "borderRadius"> {
  article: Article;
  large?: boolean;
  borderRadius?: number;
}

/** The article's picture or, without one, a tinted panel with the badges of its teams. */
export function ArticleImage({
  article,
  large = false,
  borderRadius = 0,
  ...frame
}: ArticleImageProps): ReactNode {
  const { imageUrl, teams } = article;
  const [failedUrl, setFailedUrl] = useState<string>();
  const pictured = imageUrl !== null && imageUrl !== failedUrl;
  const badges = teams.filter(({ badgeUrl }) => badgeUrl).slice(0, large ? 2 : 1);
  return (
    <Row
      aria-hidden
      justifyContent="center"
      gap="$xl"
      borderRadius={borderRadius}
      backgroundColor={large ? "$navy" : "$track"}
      {...frame}
    >
      {pictured ? (
        <RemoteImage
          url={imageUrl}
          fit="cover"
          borderRadius={borderRadius}
          onError={() => setFailedUrl(imageUrl)}
        />
      ) : badges.length > 0 ? (
        badges.map(({ id, name, badgeUrl }) => (
          <TeamBadge key={id} name={name} imageUrl={badgeUrl} size={large ? 72 : 42} />
        ))
      ) : (
        <Icon icon={Newspaper} size={large ? 56 : 28} color={large ? "onNavyMuted" : "outline"} />
      )}
    </Row>
  );
}
