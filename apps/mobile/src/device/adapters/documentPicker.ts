import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { DocumentPicker } from "../documentPicker";

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: Android's file providers disagree about the MIME type of CSV.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // Expo's fetch reads a form part through `bytes()`, and rejects a `{ uri }` object.
    const file = new File(asset.uri);
    return {
      name: asset.name,
      file,
      deleteCopy() {
        if (file.exists) file.delete();
      },
    };
  },
};
