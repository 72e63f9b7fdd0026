import { usePlayerRumors } from "@football/client/rumors";
import { SectionTitle } from "@football/ui/section-title";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RumorRows } from "./move-rows";

/** The clubs that a player is linked with. With none, it takes no room. */
export function PlayerRumors({ playerId }: { playerId: string }): ReactNode {
  const { t } = useTranslation("rumors");
  const rumors = usePlayerRumors(playerId).data?.items;
  if (!rumors?.length) return null;
  return (
    <>
      <SectionTitle title={t("player.title")} />
      <RumorRows rumors={rumors} view="suitors" />
    </>
  );
}
