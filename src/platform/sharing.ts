export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** Opens the system share sheet. Dismissing the sheet is not an error. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
