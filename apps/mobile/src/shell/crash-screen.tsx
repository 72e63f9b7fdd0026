import { ErrorState } from "@football/ui/error-state";
import { Column } from "@football/ui/stack";
import { ThemeProvider } from "@football/ui/theme-provider";
import { reloadAppAsync } from "expo";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { i18n } from "../i18n/i18n";

/** Stands outside the app's providers, and may show before a language has loaded. */
export function CrashScreen(): ReactNode {
  const theme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <ThemeProvider theme={theme}>
      <Column flex={1} justifyContent="center" backgroundColor="$background">
        <ErrorState
          title={i18n.t("error.title", "That didn’t load")}
          hint={i18n.t("error.unexpected", "Something went wrong. Please try again.")}
          retryLabel={i18n.t("retry", "Try again")}
          onRetry={() => void reloadAppAsync()}
        />
      </Column>
    </ThemeProvider>
  );
}
