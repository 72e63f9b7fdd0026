import { TamaguiProvider } from "@tamagui/core";
import { PortalProvider } from "@tamagui/portal";
import { createContext, type ReactNode, use } from "react";
import { tamaguiConfig } from "./tamagui-config";
import { type Colors, type ThemeName, themes } from "./theme";

const ColorsContext = createContext(themes.light);

interface ThemeProviderProps {
  theme: ThemeName;
  children: ReactNode;
}

export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactNode {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={theme}>
      <ColorsContext value={themes[theme]}>
        <PortalProvider shouldAddRootHost>{children}</PortalProvider>
      </ColorsContext>
    </TamaguiProvider>
  );
}

/** Plain colour values, for parts that do not read `$tokens`: SVG, gradients, native controls. */
export function useColors(): Colors {
  return use(ColorsContext);
}
