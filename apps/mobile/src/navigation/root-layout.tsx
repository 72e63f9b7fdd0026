import { Column } from "@football/ui/stack";
import { COLUMN_WIDTH } from "@football/ui/theme";
import { useColors } from "@football/ui/theme-provider";
import { SplashScreen, Stack } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { loadFonts } from "../device/fonts";
import { setUpPage } from "../device/page";
import { StatusBanners } from "../features/connection/status-banners";
import { type RunningApp, startApp } from "../start-app";
import { AppProviders } from "./app-providers";
import { BackgroundWork } from "./background-work";

void SplashScreen.preventAutoHideAsync();
setUpPage();

function Frame(): ReactNode {
  const { top } = useSafeAreaInsets();
  const colors = useColors();
  return (
    <Column flex={1} paddingTop={top} backgroundColor="$background">
      <StatusBanners />
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        style={{ flex: 1, alignSelf: "center", width: "100%", maxWidth: COLUMN_WIDTH }}
      >
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
      </KeyboardAvoidingView>
    </Column>
  );
}

export function RootLayout(): ReactNode {
  const [app, setApp] = useState<RunningApp>();
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    const starting = startApp();
    void Promise.all([starting, loadFonts()])
      .then(([started]) => setApp(started), setFailure)
      .finally(SplashScreen.hideAsync);
    return () => void starting.then(({ stop }) => stop());
  }, []);

  if (failure) throw failure;
  if (!app) return null;
  return (
    <AppProviders app={app}>
      <Frame />
      <BackgroundWork />
    </AppProviders>
  );
}
