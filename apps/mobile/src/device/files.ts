interface SharedFile {
  /** Without an extension. */
  name: string;
  type: 'pdf' | 'csv';
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface FileService {
  /** Opens the share sheet, from which the user can send or save the file. */
  shareFile(file: SharedFile): Promise<void>;
  /** Renders `html` to an A4 PDF. */
  renderPdf(html: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteSharedFiles(): Promise<void>;
}
