import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import { useTheme } from "@/theme/ThemeProvider";

import { TABS } from "../model/tabs";
import { RoleTabBar } from "./RoleTabBar";

export function TabNavigator(): ReactElement {
  const { role } = useCurrentUser();
  const { colors } = useTheme();
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={({ state, navigation }) => (
        <RoleTabBar
          tabs={TABS.filter((tab) => state.routeNames.includes(tab.key))}
          activeKey={state.routes[state.index]?.name ?? "index"}
          onSelect={(key) => navigation.navigate(key)}
        />
      )}
    >
      {TABS.map((tab) => (
        <Tabs.Protected key={tab.key} guard={tab.roles.includes(role)}>
          <Tabs.Screen name={tab.key} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
