import { createTestServices } from "@test/createTestServices";
import { createFakeServer } from "@test/fakeServer";
import { student } from "@test/fixtures";
import { storeSession } from "@test/storeSession";
import { act, renderHook } from "@testing-library/react-native";

import { AccountContext } from "@/api/account";
import { restoreAccount } from "@/api/restoreAccount";
import { systemClock } from "@/device/adapters/clock";
import { ServicesProvider } from "@/device/services";

import { useNow, useToday } from "./hooks";

async function renderHookAt<Result>(instant: string, hook: () => Result) {
  const services = { ...createTestServices(createFakeServer()), clock: systemClock };
  await storeSession(services, student);
  const account = await restoreAccount(services);
  jest.useFakeTimers({ now: new Date(instant) });
  return renderHook(hook, {
    wrapper: ({ children }) => (
      <ServicesProvider value={services}>
        <AccountContext value={account}>{children}</AccountContext>
      </ServicesProvider>
    ),
  });
}

afterEach(() => jest.useRealTimers());

test("today changes at the tenant's midnight", async () => {
  const { result } = await renderHookAt("2027-01-11T18:29:30Z", useToday);
  expect(result.current).toBe("2027-01-11");

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe("2027-01-12");
});

test("now advances every minute", async () => {
  const { result } = await renderHookAt("2027-01-11T04:00:45Z", useNow);

  act(() => jest.advanceTimersByTime(75_000));

  expect(result.current.time).toBe("09:32");
});
