import { exportLeague, type SeasonKey } from "@football/client/league-tables";
import { Button } from "@football/ui/button";
import { showToast } from "@football/ui/toast";
import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { saveCsv } from "../../../device/files";
import { useLocale } from "../../../i18n/use-locale";

export function ExportButton({ name, shown }: { name: string; shown: SeasonKey }): ReactNode {
  const { t } = useTranslation("leagues");
  const locale = useLocale();
  const fileName = name.match(/[\p{L}\p{N}]+/gu)?.join("-") ?? "league";
  const { isPending, mutate } = useMutation({
    mutationFn: async () => saveCsv(fileName, await exportLeague(shown, locale)),
    onError: () => showToast(t("export.failed"), { tone: "danger" }),
  });
  return (
    <Button
      label={t("export.action")}
      variant="outline"
      icon={Download}
      busy={isPending}
      onPress={() => mutate()}
    />
  );
}
