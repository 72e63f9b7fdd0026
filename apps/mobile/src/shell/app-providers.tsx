import { Reconnections } from "@football/ui/remote-image";
import { ThemeProvider } from "@football/ui/theme-provider";
import { ToastHost } from "@football/ui/toast";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";
import { Provider } from "react-redux";
import { describePage } from "../device/page";
import { useDeviceLocales } from "../device/region";
import type { AppData } from "../features/accounts/session";
import { RefreshProvider } from "../features/connection/refresh-provider";
import { chooseLocale } from "../i18n/choose-locale";
import { switchLocale } from "../i18n/i18n";
import { FormatProvider } from "../i18n/use-format";
import { useAppSelector } from "../store/hooks";
import { useReconnections } from "./use-reconnections";

function Preferred({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  const chosenTheme = useAppSelector((state) => state.preferences.theme);
  const theme = chosenTheme === "system" ? systemTheme : chosenTheme;
  const language = useAppSelector((state) => state.preferences.language);
  const locale = chooseLocale(language, useDeviceLocales());
  const reconnections = useReconnections();

  useEffect(() => void switchLocale(locale), [locale]);
  useEffect(() => describePage(locale, theme), [locale, theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme === "dark" ? "light" : "dark"} />
      <Reconnections value={reconnections}>
        <FormatProvider>{children}</FormatProvider>
      </Reconnections>
      <ToastHost label={t("notices")} />
    </ThemeProvider>
  );
}

export function AppProviders({ app, children }: { app: AppData; children: ReactNode }): ReactNode {
  return (
    <Provider store={app.store}>
      <QueryClientProvider client={app.queryClient}>
        <RefreshProvider>
          <Preferred>{children}</Preferred>
        </RefreshProvider>
      </QueryClientProvider>
    </Provider>
  );
}
