import { SwitchRow } from "@football/ui/switch-row";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { preferencesChanged } from "../../store/preferences";

const kinds = ["goal", "redCard", "kickoff", "fullTime", "lineups"] as const;

export function AlertToggles(): ReactNode {
  const { t } = useTranslation("alerts");
  const dispatch = useAppDispatch();
  const alerts = useAppSelector((state) => state.preferences.alerts);
  const transferAlerts = useAppSelector((state) => state.preferences.transferAlerts);
  return (
    <>
      {kinds.map((kind) => (
        <SwitchRow
          key={kind}
          label={t(`toggle.${kind}`)}
          value={alerts[kind]}
          onChange={(on) => dispatch(preferencesChanged({ alerts: { ...alerts, [kind]: on } }))}
        />
      ))}
      <SwitchRow
        label={t("toggle.transfers")}
        value={transferAlerts}
        onChange={(on) => dispatch(preferencesChanged({ transferAlerts: on }))}
      />
    </>
  );
}
