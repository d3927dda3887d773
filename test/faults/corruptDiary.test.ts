import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createBackupRepo } from "@/db/repositories/backupRepo";
import { openStore } from "@/db/store";
import { CorruptDiaryError } from "@/domain/errors";
import { openNodeConnection } from "../../scripts/lib/nodeSqlite";
import { createFakeFiles } from "../fakes/createFakeFiles";
import { createFakeStoreServices } from "../fakes/createFakeStoreServices";
import { OATS } from "../helpers/foods";
import { logFood } from "../helpers/logFood";

let directory;
let diaryPath;
beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), "gramleaf-"));
  diaryPath = path.join(directory, "diary.db");
  fs.copyFileSync(path.join(__dirname, "../fixtures/version1/diary.db"), diaryPath);
});
afterEach(() => fs.rmSync(directory, { recursive: true }));

/** Returns the damaged file's bytes. */
function damageFile(damage) {
  const bytes = damage(fs.readFileSync(diaryPath));
  fs.writeFileSync(diaryPath, bytes);
  return bytes;
}

async function damageEntriesTable() {
  const connection = openNodeConnection(diaryPath);
  const [{ rootpage, page_size }] = await connection.queryRows(
    "SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = 'entries'",
  );
  await connection.close();
  return damageFile((bytes) => bytes.fill(0xff, (rootpage - 1) * page_size, rootpage * page_size));
}

function openDiary() {
  const services = createFakeStoreServices();
  services.databases.openUserDatabase = async () => openNodeConnection(diaryPath);
  return openStore(services);
}

test.each([
  ["an overwritten header", (bytes) => bytes.fill(0xff, 0, 100)],
  ["its second half missing", (bytes) => bytes.subarray(0, bytes.length / 2)],
])("a file with %s is refused and left as it is", async (_description, damage) => {
  const damagedBytes = damageFile(damage);

  await expect(openDiary()).rejects.toThrow(CorruptDiaryError);

  expect(fs.readFileSync(diaryPath)).toEqual(damagedBytes);
});

test.each([
  ["a read", (store) => createBackupRepo(store, createFakeFiles()).createBackup()],
  ["a write", (store) => logFood(store, OATS)],
])("%s that meets a damaged page names the cause and changes nothing", async (_name, run) => {
  const damagedBytes = await damageEntriesTable();
  const store = await openDiary();

  await expect(run(store)).rejects.toThrow(CorruptDiaryError);

  await store.database.close();
  expect(fs.readFileSync(diaryPath)).toEqual(damagedBytes);
});
