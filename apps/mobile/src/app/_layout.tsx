export { RootLayout as default } from "../shell/root-layout";
export { CrashScreen as ErrorBoundary } from "../shell/crash-screen";
