import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { UserFacingError } from "@/domain/errors";
import type { FileDirectory, FileService } from "../files";
import { SHARING_UNAVAILABLE_MESSAGE } from "../sharingUnavailable";
import { ensureDirectory } from "./directories";
import { replaceFile, TEMPORARY_SUFFIX } from "./replaceFile";

export function getFile(directory: FileDirectory, name: string): File {
  return new File(ensureDirectory(directory), name);
}

export const files: FileService = {
  writeText: async (directory, name, text) =>
    replaceFile(getFile(directory, name), (file) => file.write(text)),

  readText: async (directory, name) => getFile(directory, name).text(),

  listNames: async (directory) =>
    ensureDirectory(directory)
      .list()
      .map(({ name }) => name)
      .filter((name) => !name.endsWith(TEMPORARY_SUFFIX)),

  async deleteFile(directory, name) {
    const file = getFile(directory, name);
    if (file.exists) file.delete();
  },

  async deleteAllFiles() {
    for (const name of ["exports", "safetyCopies", "pickedFiles"] as const) {
      ensureDirectory(name).delete();
    }
  },

  async shareFile(directory, name, mimeType) {
    if (!(await Sharing.isAvailableAsync())) throw new UserFacingError(SHARING_UNAVAILABLE_MESSAGE);
    await Sharing.shareAsync(getFile(directory, name).uri, { mimeType });
  },

  async pickFile() {
    // There is no type filter: Android's file providers report CSV and JSON under many MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      readText: () => file.text(),
    };
  },
};
