import { openSetting } from "@test/helpers/navigation";
import { screen } from "@testing-library/react-native";
import { createFakeFiles } from "@test/fakes/createFakeFiles";
import { createTestStore } from "@test/helpers/createTestStore";
import { fillDiary } from "@test/helpers/fillDiary";
import { COLA } from "@test/helpers/foods";
import { listEntries, logFood } from "@test/helpers/logFood";
import { press, renderApp } from "@test/helpers/renderApp";
import { createBackupRepo } from "@/db/repositories/backupRepo";

async function createBackupText() {
  const store = await createTestStore();
  await fillDiary(store);
  return JSON.stringify(await createBackupRepo(store, createFakeFiles()).createBackup());
}

async function openRestore() {
  await openSetting("Your data");
  await press(/^Restore from a backup/);
}

async function chooseFile(text) {
  const app = await renderApp({ seed: (store) => logFood(store, COLA) });
  app.services.files.setNextPickedFile("backup.json", text);
  await openRestore();
  await press("Choose a backup file");
  return app;
}

const listNames = async (store) => (await listEntries(store)).map((entry) => entry.name);

test("the preview compares the backup with this phone and changes nothing", async () => {
  const { store } = await chooseFile(await createBackupText());

  expect(screen.getByLabelText("Foods logged: 4 in the backup, 1 on this phone")).toBeOnTheScreen();
  expect(await listNames(store)).toEqual([COLA.name]);
});

test("a restore shows the backup's diary on Today", async () => {
  await chooseFile(await createBackupText());

  await press("Restore this backup");

  expect(await screen.findByRole("button", { name: /^Oats, whole grain/ })).toBeOnTheScreen();
});

test("the safety copy brings the earlier diary back", async () => {
  const { store } = await chooseFile(await createBackupText());
  await press("Restore this backup");

  await openRestore();
  await press(/^Your data before a restore/);
  await press("Restore this backup");

  expect(await listNames(store)).toEqual([COLA.name]);
});

test("a refused file shows its cause", async () => {
  await chooseFile((await createBackupText()).slice(0, 500));

  expect(screen.getByText(/^This backup is incomplete/)).toBeOnTheScreen();
});

test("a restore from onboarding opens Today", async () => {
  const { services } = await renderApp({ isFirstLaunch: true });
  services.files.setNextPickedFile("backup.json", await createBackupText());
  await press("Restore from a backup");
  await press("Choose a backup file");

  await press("Restore this backup");

  expect(await screen.findByRole("button", { name: /^Oats, whole grain/ })).toBeOnTheScreen();
});
