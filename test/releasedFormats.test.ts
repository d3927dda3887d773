import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createBackupRepo } from "@/db/repositories/backupRepo";
import { openStore } from "@/db/store";
import { parseBackup } from "@/domain/backup";
import { openNodeConnection } from "../scripts/lib/nodeSqlite";
import { createFakeFiles } from "./fakes/createFakeFiles";
import { createFakeStoreServices } from "./fakes/createFakeStoreServices";
import { createTestStore } from "./helpers/createTestStore";

// The fixtures are what version 1 wrote for one diary. They never change.
const FIXTURE_DIRECTORY = path.join(__dirname, "fixtures/version1");
const readFixture = (name) => fs.readFileSync(path.join(FIXTURE_DIRECTORY, name), "utf8");
const {
  format: _format,
  version: _version,
  exportedAt: _exportedAt,
  ...EXPECTED_DATA
} = JSON.parse(readFixture("backup.json"));

test("a version 1 database and its flags open whole", async () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "gramleaf-"));
  fs.copyFileSync(path.join(FIXTURE_DIRECTORY, "diary.db"), path.join(directory, "diary.db"));
  const connection = openNodeConnection(path.join(directory, "diary.db"));
  const services = createFakeStoreServices();
  services.databases.openUserDatabase = async () => connection;
  for (const [key, value] of Object.entries(JSON.parse(readFixture("flags.json"))))
    await services.keyValueStore.setItem(key, value);

  const store = await openStore(services);

  expect(await createBackupRepo(store, createFakeFiles()).createBackup()).toMatchObject(
    EXPECTED_DATA,
  );
  await connection.close();
  fs.rmSync(directory, { recursive: true });
});

test("a version 1 backup restores whole", async () => {
  const backupRepo = createBackupRepo(await createTestStore(), createFakeFiles());

  await backupRepo.restoreBackup(parseBackup(readFixture("backup.json")));

  expect(await backupRepo.createBackup()).toMatchObject(EXPECTED_DATA);
});
