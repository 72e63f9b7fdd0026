import { useOnline } from "@football/client/connection";
import { useHealth, useIsDemo } from "@football/client/health";
import { useScreenIsStuck, useScreenUpdatedAt } from "@football/client/in-view";
import { serverNow, serverTimeOf } from "@football/client/server-clock";
import { Banner } from "@football/ui/banner";
import { Text } from "@football/ui/text";
import { isSameDay } from "date-fns/isSameDay";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";

function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const updatedAt = useScreenUpdatedAt();
  const writeTime = (time: number): string =>
    isSameDay(time, serverNow()) ? format.time(time) : format.dayAndTime(time);
  const message = updatedAt
    ? t("status.offlineSince", { time: writeTime(serverTimeOf(updatedAt)) })
    : t("status.offline");
  return <Banner icon={WifiOff} tone="warning" message={message} />;
}

function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const stuck = useScreenIsStuck();
  const provider = useHealth()?.provider;

  if (!online || stuck) return <OfflineBanner />;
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
