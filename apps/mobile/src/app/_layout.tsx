export { RootLayout as default } from "../navigation/root-layout";
export { CrashScreen as ErrorBoundary } from "../navigation/crash-screen";
