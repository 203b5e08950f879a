import { XLSX_MIME_TYPE, type FileSharing } from "@/device/fileSharing";

const objectUrls: string[] = [];

/** Desktop browsers have no share sheet, so sharing downloads the file. */
export const browserFileSharing: FileSharing = {
  async shareSpreadsheet(fileName, bytes) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes], { type: XLSX_MIME_TYPE }));
    link.download = fileName;
    link.click();
    objectUrls.push(link.href);
  },
  async deleteSharedFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
