import { Column } from "@football/ui/stack";
import { SplashScreen, usePathname } from "expo-router";
import { type ReactNode, startTransition, useEffect, useState } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { loadFonts } from "../device/fonts";
import { setUpPage } from "../device/page";
import { StatusBanners } from "../features/connection/status-banners";
import { type RunningApp, startApp } from "./start-app";
import { AppProviders } from "./app-providers";
import { BackgroundWork } from "./background-work";
import { StackNavigator } from "./navigators";

void SplashScreen.preventAutoHideAsync();
setUpPage();

function Frame(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Column flex={1} paddingTop={top} backgroundColor="$background">
      <StatusBanners />
      <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1 }}>
        <StackNavigator />
      </KeyboardAvoidingView>
    </Column>
  );
}

export function RootLayout(): ReactNode {
  const [app, setApp] = useState<RunningApp>();
  const [firstPath] = useState(usePathname());
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    const starting = startApp(firstPath);
    void Promise.all([starting, loadFonts()]).then(
      ([started]) => startTransition(() => setApp(started)),
      setFailure,
    );
    return () => void starting.then(({ stop }) => stop());
  }, [firstPath]);

  useEffect(() => {
    if (app) void SplashScreen.hideAsync();
  }, [app]);

  if (failure) throw failure;
  if (!app) return null;
  return (
    <AppProviders app={app}>
      <Frame />
      <BackgroundWork />
    </AppProviders>
  );
}
