import { useRumor } from "@football/client/rumors";
import type { RumorPage } from "@football/domain/api/rumors";
import { IconButton } from "@football/ui/icon-button";
import { Screen, ScrollBody } from "@football/ui/screen";
import { SectionTitle } from "@football/ui/section-title";
import { Skeleton, SkeletonRows } from "@football/ui/skeleton";
import { Text } from "@football/ui/text";
import { showToast } from "@football/ui/toast";
import { useLocalSearchParams } from "expo-router";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useShareTitle } from "../../components/use-share-title";
import { shareLink } from "../../device/links";
import { serverUrl } from "../../device/server-url";
import { useLanguage } from "../../i18n/use-locale";
import { rumorPath } from "../../navigation/links";
import { useBack } from "../../navigation/use-back";
import { ReportTimeline } from "./report-timeline";
import { RumorHero } from "./rumor-hero";
import { RumorRows } from "./rumor-rows";
import { StageTracker } from "./stage-tracker";
import { useMoveWords } from "./use-move-words";

function ShareButton({ rumor }: { rumor: RumorPage }): ReactNode {
  const { t } = useTranslation(["rumors", "common"]);
  const title = useShareTitle(useMoveWords().sentence(rumor));

  function share(): void {
    shareLink(title, serverUrl + rumorPath(rumor.id)).then(
      (outcome) => outcome === "copied" && showToast(t("page.linkCopied")),
      () => showToast(t("common:error.unexpected"), { tone: "danger" }),
    );
  }

  return <IconButton icon={Share2} label={t("page.share")} onPress={share} />;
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
  const query = useRumor(id, useLanguage());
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
