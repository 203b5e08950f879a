import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "../support/fixtures";
import { openScreen } from "../support/openScreen";
import { getScreenStates, importScreens } from "../support/screens";
import { captureStableFrame } from "../support/settle";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

for (const screen of await importScreens()) {
  test(`${screen.feature}/${screen.name} as ${screen.role} has no axe violation`, async ({
    page,
  }) => {
    await openScreen(page, screen, getScreenStates(screen)[0] ?? "filled");

    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await captureStableFrame(page);
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
      );
      expect.soft(findings, `violations in the ${colorScheme} theme`).toEqual([]);
    }
  });
}
