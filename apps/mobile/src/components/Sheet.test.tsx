import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { UiProvider } from "./UiProvider";

function renderSheet(hasUnsavedChanges: boolean) {
  const onClose = jest.fn();
  render(
    <UiProvider>
      <Sheet visible title="Answer" onClose={onClose} hasUnsavedChanges={hasUnsavedChanges}>
        <Text>Draft</Text>
      </Sheet>
    </UiProvider>,
  );
  return onClose;
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

test("a sheet without changes closes at once", async () => {
  const onClose = renderSheet(false);
  await pressButton("Close");
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a sheet with changes stays open after Keep editing", async () => {
  const onClose = renderSheet(true);
  await pressButton("Close");
  await pressButton("Keep editing");
  expect(onClose).not.toHaveBeenCalled();
});

test("a sheet with changes closes after Discard", async () => {
  const onClose = renderSheet(true);
  await pressButton("Close");
  await pressButton("Discard");
  expect(onClose).toHaveBeenCalledTimes(1);
});
