/** `exports` is in the system's cache. `safetyCopies` is permanent and excluded from backups. */
export type FileDirectory = "exports" | "safetyCopies";

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Writes UTF-8 text. An existing file is replaced only after the new one is complete. */
  writeText(directory: FileDirectory, name: string, text: string): Promise<void>;
  readText(directory: FileDirectory, name: string): Promise<string>;
  listNames(directory: FileDirectory): Promise<string[]>;
  deleteFile(directory: FileDirectory, name: string): Promise<void>;
  /** Deletes both directories and the cached copies of picked files. */
  deleteAllFiles(): Promise<void>;
  /** Opens the share sheet. Rejects with a `UserFacingError` if sharing is unavailable. */
  shareFile(directory: FileDirectory, name: string, mimeType: string): Promise<void>;
  /** Opens the system's file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
