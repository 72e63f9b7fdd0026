import { refreshScreen } from "@football/client/in-view";
import { RefreshContext } from "@football/ui/refresh";
import { showToast } from "@football/ui/toast";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useCallback } from "react";
import { i18n } from "../../i18n/i18n";

/** A pull on any list asks again for everything on its screen. */
export function RefreshProvider({ children }: { children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  const refresh = useCallback(
    () =>
      refreshScreen(queryClient).catch(() =>
        showToast(i18n.t("refreshFailed"), { tone: "warning" }),
      ),
    [queryClient],
  );
  return <RefreshContext value={refresh}>{children}</RefreshContext>;
}
