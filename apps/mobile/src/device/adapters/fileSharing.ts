import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { XLSX_MIME_TYPE, type FileSharing } from "../fileSharing";

const DIRECTORY_NAME = "exports";

export const deviceFileSharing: FileSharing = {
  // The file outlives the call, because on Android the receiving app may read it later.
  async shareSpreadsheet(fileName, bytes) {
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, {
      mimeType: XLSX_MIME_TYPE,
      UTI: "org.openxmlformats.spreadsheetml.sheet",
    });
  },
  async deleteSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
