import { createFakeServer } from "@test/fakeServer";
import { hillcrest, riverside } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function searchInstitutions(text: string) {
  await screen.findByText("Riverside College");
  fireEvent.changeText(screen.getByPlaceholderText("Search by name or code"), text);
}

test("a fresh install lists the institutions", async () => {
  await renderApp();

  expect(await screen.findByText("Riverside College")).toBeOnTheScreen();
  expect(screen.getByText("Hillcrest Institute")).toBeOnTheScreen();
});

test("searching by code narrows the list", async () => {
  await renderApp();

  await searchInstitutions("hit");

  expect(screen.getByText("Hillcrest Institute")).toBeOnTheScreen();
  expect(screen.queryByText("Riverside College")).not.toBeOnTheScreen();
});

test("a search without results says so", async () => {
  await renderApp();

  await searchInstitutions("oxford");

  expect(screen.getByText("No institution matches")).toBeOnTheScreen();
});

test("an unreachable directory can be retried", async () => {
  const server = createFakeServer();
  server.setReachable(false);
  await renderApp({ server });
  const retryButton = await screen.findByRole("button", { name: "Retry" });

  server.setReachable(true);
  fireEvent.press(retryButton);

  expect(await screen.findByText("Riverside College")).toBeOnTheScreen();
});

test("the chosen institution is remembered after a restart", async () => {
  const { services, unmount } = await renderApp();
  fireEvent.press(await screen.findByText("Hillcrest Institute"));
  await screen.findByText("Welcome back");
  unmount();

  await renderApp({ services });

  expect(await screen.findByText("Welcome back")).toBeOnTheScreen();
  expect(screen.getByText("Hillcrest Institute")).toBeOnTheScreen();
});

test("Change institution returns to sign-in with the new choice", async () => {
  await renderApp({ tenant: riverside });
  fireEvent.press(await screen.findByText("Change institution"));

  fireEvent.press(await screen.findByText("Hillcrest Institute"));

  expect(await screen.findByText("Welcome back")).toBeOnTheScreen();
  expect(screen.getByText(hillcrest.code)).toBeOnTheScreen();
});

test("the stored institution follows a change in the directory", async () => {
  await renderApp({ tenant: { ...riverside, name: "Riverside School" } });

  expect(await screen.findByText("Riverside College")).toBeOnTheScreen();
});
