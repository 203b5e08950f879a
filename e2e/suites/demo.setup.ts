import { loadDemo } from "@semestra/dev/demo/load";

import { saveDemoRecords } from "../support/demo";
import { test } from "../support/fixtures";

test("load the demo college", async ({ environment }) => {
  test.slow();
  const featureNames = process.env.DEMO_FEATURES?.split(",");
  await saveDemoRecords(
    await loadDemo(environment.serverConfig, environment.serverUrl, featureNames),
  );
});
