// A browser draws no headers or transitions, so it goes without the stock navigators' code.
import { Column } from "@football/ui/stack";
import { Navigator, TabRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { TabBar } from "./tab-bar";

/** The current screen. Those that were open before stay as the reader left them. */
function Screens(): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const current = state.routes[state.index]!.key;
  const [opened, setOpened] = useState([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);
  return (
    <NavigationContent>
      {state.routes
        .filter(({ key }) => opened.includes(key))
        .map(({ key }) => (
          <Column key={key} flex={1} display={key === current ? "flex" : "none"}>
            {descriptors[key]?.render()}
          </Column>
        ))}
    </NavigationContent>
  );
}

function CurrentTabBar(): ReactNode {
  const { state, navigation } = Navigator.useContext();
  return <TabBar state={state} navigation={navigation} />;
}

export function StackNavigator(): ReactNode {
  return (
    <Navigator>
      <Screens />
    </Navigator>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Navigator router={TabRouter}>
      <Screens />
      <CurrentTabBar />
    </Navigator>
  );
}
