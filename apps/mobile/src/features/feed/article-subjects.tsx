import type { Article } from "@football/domain/api/news";
import { Avatar, TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { ListRow } from "@football/ui/list-row";
import { SectionTitle } from "@football/ui/section-title";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { openSubject } from "../../navigation/links";
import { FollowButton } from "../follows/follow-button";
import { playerTarget, teamTarget } from "../follows/use-follows";

/** The teams and players that an article is tagged with, each to open or follow. */
export function ArticleSubjects({ article }: { article: Article }): ReactNode {
  const { t } = useTranslation("feed");
  const names = useNames();
  const targets = [...article.teams.map(teamTarget), ...article.players.map(playerTarget)];
  if (targets.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("article.subjects")} />
      <Card flush>
        {targets.map((target, index) => {
          const Picture = target.targetType === "team" ? TeamBadge : Avatar;
          const name = names.team(target);
          return (
            <ListRow
              key={target.targetType + target.targetId}
              title={name}
              leading={<Picture name={name} imageUrl={target.imageUrl} size={32} />}
              action={<FollowButton compact target={target} />}
              divided={index > 0}
              onPress={() => openSubject(target.targetType, target.targetId)}
            />
          );
        })}
      </Card>
    </>
  );
}
