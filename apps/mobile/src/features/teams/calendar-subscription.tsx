import { Button } from "@football/ui/button";
import { Sheet } from "@football/ui/sheet";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { showToast } from "@football/ui/toast";
import { openURL } from "expo-linking";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShareLink } from "../../components/share-link-button";
import { openLink } from "../../device/links";
import { serverUrl } from "../../device/server-url";
import { useLocale } from "../../i18n/use-locale";

/** The calendar fetches the address by itself from then on, so it works with the app closed. */
export function CalendarSubscription({
  teamId,
  name,
}: {
  teamId: string;
  name: string;
}): ReactNode {
  const { t } = useTranslation(["teams", "common"]);
  const [open, setOpen] = useState(false);
  const path = `/api/teams/${teamId}/calendar.ics?language=${useLocale()}`;
  const webcal = (serverUrl + path).replace(/^https?/, "webcal");
  const google = `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcal)}`;
  const share = useShareLink(name, path);
  const explainFailure = (): void => showToast(t("calendar.failed"), { tone: "danger" });
  return (
    <>
      <Button
        label={t("calendar.title")}
        icon={CalendarPlus}
        variant="outline"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t("calendar.title")}
        closeLabel={t("common:close")}
        onClose={() => setOpen(false)}
      >
        <Column gap="$sm">
          <Text variant="small" muted marginBottom="$sm">
            {t("calendar.hint")}
          </Text>
          <Button
            label={t("calendar.device")}
            onPress={() => void openURL(webcal).catch(explainFailure)}
          />
          <Button
            label={t("calendar.google")}
            variant="outline"
            onPress={() => void openLink(google).catch(explainFailure)}
          />
          <Button label={t("calendar.address")} variant="outline" onPress={share} />
        </Column>
      </Sheet>
    </>
  );
}
