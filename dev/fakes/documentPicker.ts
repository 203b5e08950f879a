import type { DocumentPicker } from "@/device/documentPicker";

/** Opens the browser's file chooser, which makes no copy of the file. */
export const browserDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, file, deleteCopy: () => undefined } : null);
      });
      input.click();
    }),
};
