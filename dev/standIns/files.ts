import { SHARING_UNAVAILABLE_MESSAGE } from "@/services/sharingUnavailable";
import { UserFacingError } from "@/domain/errors";
import type { FileDirectory, FileService, PickedFile } from "@/services/files";
import { getOptions } from "../previewOptions";
import { blobStore } from "./blobStore";

const DIRECTORIES: FileDirectory[] = ["exports", "safetyCopies"];

/** Stands in for the share sheet. */
export function downloadFile(name: string, bytes: Uint8Array<ArrayBuffer>, mimeType: string) {
  if (getOptions().sharing) throw new UserFacingError(SHARING_UNAVAILABLE_MESSAGE);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function readBytes(directory: FileDirectory, name: string) {
  const bytes = await blobStore.findBytes(`${directory}/${name}`);
  if (!bytes) throw new Error(`The file ${directory}/${name} does not exist.`);
  return bytes;
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readText: () => file.text(),
  };
}

export const files: FileService = {
  writeText: (directory, name, text) =>
    blobStore.saveBytes(`${directory}/${name}`, new TextEncoder().encode(text)),

  readText: async (directory, name) => new TextDecoder().decode(await readBytes(directory, name)),

  async listNames(directory) {
    const prefix = `${directory}/`;
    const keys = await blobStore.listKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  },

  deleteFile: (directory, name) => blobStore.deleteKey(`${directory}/${name}`),

  async deleteAllFiles() {
    for (const directory of DIRECTORIES) {
      for (const name of await files.listNames(directory)) await files.deleteFile(directory, name);
    }
  },

  shareFile: async (directory, name, mimeType) =>
    downloadFile(name, await readBytes(directory, name), mimeType),

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? toPickedFile(file) : null);
      };
      input.click();
    }),
};
