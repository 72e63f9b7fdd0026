import { useOnline } from "@football/client/connection";
import { healthQuery, useHealth, useIsDemo } from "@football/client/health";
import { Banner } from "@football/ui/banner";
import { Text } from "@football/ui/text";
import { useQueryClient } from "@tanstack/react-query";
import { isToday } from "date-fns/isToday";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";

/** When the newest data in use came from the server, or 0 if there is none. */
function useLastUpdate(): number {
  const cache = useQueryClient().getQueryCache();
  return useSyncExternalStore(
    (listener) => cache.subscribe((event) => event.type === "updated" && listener()),
    () =>
      Math.max(
        0,
        ...cache
          .getAll()
          .filter(({ queryKey }) => queryKey[0] !== healthQuery.queryKey[0])
          .map(({ state }) => state.dataUpdatedAt),
      ),
  );
}

function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const updatedAt = useLastUpdate();
  const time = isToday(updatedAt) ? format.time(updatedAt) : format.dayAndTime(updatedAt);
  const message = updatedAt ? t("status.offlineSince", { time }) : t("status.offline");
  return <Banner icon={WifiOff} tone="warning" message={message} />;
}

function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const provider = useHealth()?.provider;

  if (!online) return <OfflineBanner />;
  if (!provider) return null;
  if (!provider.available) {
    return <Banner icon={RefreshCw} tone="warning" message={t("status.scoresUnavailable")} />;
  }
  if (provider.importProgress === null) return null;
  const message = t("status.importing", { progress: format.percent(provider.importProgress) });
  return <Banner icon={CloudDownload} tone="info" message={message} />;
}

/** Stands above every screen. */
export function StatusBanners(): ReactNode {
  const { t } = useTranslation();
  const demo = useIsDemo();
  return (
    <>
      {demo && (
        <Text
          variant="micro"
          weight="semibold"
          muted
          centered
          paddingVertical={3}
          backgroundColor="$track"
        >
          {t("demoData")}
        </Text>
      )}
      <ConnectionBanner />
    </>
  );
}
