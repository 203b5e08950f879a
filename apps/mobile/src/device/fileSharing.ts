export interface FileSharing {
  /** Opens the system share sheet with an XLSX file named `fileName`. */
  shareSpreadsheet(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Deletes the copies that were stored for the share sheet. */
  deleteSharedFiles(): Promise<void>;
}

export const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
