import { useRumor } from "@football/client/rumors";
import type { RumorPage } from "@football/domain/api/rumors";
import { Screen, ScrollBody } from "@football/ui/screen";
import { SectionTitle } from "@football/ui/section-title";
import { Skeleton, SkeletonRows } from "@football/ui/skeleton";
import { Text } from "@football/ui/text";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { ShareLinkButton } from "../../components/share-link-button";
import { rumorPath } from "../../navigation/links";
import { useBack } from "../../navigation/use-back";
import { FollowRumor } from "./follow-rumor";
import { RumorRows } from "./move-rows";
import { ReportTimeline } from "./report-timeline";
import { RumorHero } from "./rumor-hero";
import { StageTracker } from "./stage-tracker";
import { useMoveWords } from "./use-move-words";

function ShareButton({ rumor }: { rumor: RumorPage }): ReactNode {
  const title = useMoveWords().sentence(rumor);
  return <ShareLinkButton title={title} path={rumorPath(rumor.id)} />;
}

function RumorSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={280} marginHorizontal="$lg" marginTop="$sm" borderRadius="$feature" />
      <SkeletonRows count={3} />
    </>
  );
}

export function RumorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation("rumors");
  const query = useRumor(id);
  return (
    <Screen
      title={t("page.title")}
      back={useBack()}
      action={query.data && <ShareButton rumor={query.data} />}
    >
      <QueryView query={query} skeleton={<RumorSkeleton />}>
        {(rumor) => (
          <ScrollBody>
            <RumorHero rumor={rumor} />
            <StageTracker rumor={rumor} />
            <FollowRumor rumor={rumor} />
            {rumor.rivals.length > 0 && (
              <>
                <SectionTitle title={t("page.rivals")} />
                <RumorRows rumors={rumor.rivals} view="suitors" />
              </>
            )}
            <SectionTitle
              title={t("page.reports")}
              action={
                <Text variant="caption" muted>
                  {t("publishers", { count: rumor.sourceCount })}
                </Text>
              }
            />
            <ReportTimeline reports={rumor.reports} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
