import { admin, faculty, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { inMemoryContext } from "expo-router/internal/testing";
import { Text } from "react-native";

import { RootNavigator } from "./RootNavigator";
import { ScreenStack } from "./ScreenStack";

const GROUPS = ["tabs", "auth", "shared", "student", "faculty", "admin", "staff"];

/** The real root navigator over one screen per group, which shows the group's name. */
const routes = inMemoryContext({
  _layout: RootNavigator,
  ...Object.fromEntries(
    GROUPS.flatMap((group) => [
      [`(${group})/_layout`, ScreenStack],
      [`(${group})/${group}`, () => <Text>{group}</Text>],
    ]),
  ),
});

describe.each([
  { user: student, allowedGroups: ["shared", "student"] },
  { user: faculty, allowedGroups: ["shared", "faculty", "staff"] },
  { user: admin, allowedGroups: ["shared", "admin", "staff"] },
])("role $user.role", ({ user, allowedGroups }) => {
  const forbiddenGroups = GROUPS.filter((group) => ![...allowedGroups, "tabs"].includes(group));

  test.each(allowedGroups)("opens a link into (%s)", async (group) => {
    await renderApp({ routes, user, url: `/${group}` });

    expect(await screen.findByText(group)).toBeOnTheScreen();
  });

  test.each(forbiddenGroups)("is led to the tabs by a link into (%s)", async (group) => {
    await renderApp({ routes, user, url: `/${group}` });

    expect(await screen.findByText("tabs")).toBeOnTheScreen();
  });
});
