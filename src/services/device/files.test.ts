import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { UserFacingError } from "@/domain/errors";
import { files, getFile } from "./files";

jest.mock("expo-file-system", () => jest.requireActual("@test/fakes/fakeExpoFileSystem"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

function createPickedFile(text) {
  const file = new File(Paths.cache, "DocumentPicker", "random-name.csv");
  file.parentDirectory.create();
  file.write(text);
  return file;
}

test("replaces a file's text", async () => {
  await files.writeText("exports", "diary.json", "old");
  await files.writeText("exports", "diary.json", "crème brûlée");
  expect(await files.readText("exports", "diary.json")).toBe("crème brûlée");
});

test("keeps the old file when the disk fills during a write", async () => {
  await files.writeText("safetyCopies", "diary.json", "old");
  const writeFile = File.prototype.write;
  jest.spyOn(File.prototype, "write").mockImplementation(function (text) {
    writeFile.call(this, text.slice(0, 1));
    throw new Error("ENOSPC");
  });
  await expect(files.writeText("safetyCopies", "diary.json", "new")).rejects.toThrow("ENOSPC");
  expect(await files.readText("safetyCopies", "diary.json")).toBe("old");
});

test("does not list the remains of an interrupted write", async () => {
  await files.writeText("safetyCopies", "first.json", "{}");
  getFile("safetyCopies", "second.json.partial").write("{");
  expect(await files.listNames("safetyCopies")).toEqual(["first.json"]);
});

test("deletes a file, also twice", async () => {
  await files.writeText("exports", "diary.json", "{}");
  await files.deleteFile("exports", "diary.json");
  await files.deleteFile("exports", "diary.json");
  expect(await files.listNames("exports")).toEqual([]);
});

test("deletes exports, safety copies and picked files, but not the database", async () => {
  await files.writeText("exports", "diary.json", "{}");
  await files.writeText("safetyCopies", "diary.json", "{}");
  createPickedFile("a,b");
  const databaseDirectory = new Directory(Paths.document, "SQLite");
  new File(databaseDirectory, "gramleaf.db").write("rows");
  await files.deleteAllFiles();
  expect(Paths.cache.list()).toEqual([]);
  expect(databaseDirectory.list().map(({ name }) => name)).toEqual(["gramleaf.db"]);
});

test("opens the share sheet with the file's URI and type", async () => {
  isAvailableAsync.mockResolvedValue(true);
  await files.shareFile("exports", "diary.csv", "text/csv");
  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}/exports/diary.csv`, {
    mimeType: "text/csv",
  });
});

test("explains that sharing is unavailable and keeps the file", async () => {
  isAvailableAsync.mockResolvedValue(false);
  await files.writeText("exports", "diary.csv", "a,b");
  await expect(files.shareFile("exports", "diary.csv", "text/csv")).rejects.toThrow(
    UserFacingError,
  );
  expect(await files.listNames("exports")).toEqual(["diary.csv"]);
});

test("returns a picked file under its original name, even if the picker reports no size", async () => {
  const assets = [{ name: "history.csv", uri: createPickedFile("a,b").uri }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  const file = await files.pickFile();
  expect(file).toMatchObject({ name: "history.csv", byteCount: 3 });
  expect(Buffer.from(await file.readBytes()).toString()).toBe("a,b");
});

test("returns null when the user cancels the picker", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});
