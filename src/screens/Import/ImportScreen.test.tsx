import { listEntries } from "@test/helpers/logFood";
import { openSetting } from "@test/helpers/navigation";
import { screen } from "@testing-library/react-native";
import { createImportRepo } from "@/db/repositories/importRepo";
import { createWeightRepo } from "@/db/repositories/weightRepo";
import { convertToKg } from "@/domain/weight";
import {
  convertContent,
  createFixtureZip,
  createZip,
  readImportFixture,
} from "@test/helpers/importFiles";
import { flushUpdates, press, renderApp } from "@test/helpers/renderApp";

const FOOD_LOG = readImportFixture("loseit-food-logs.csv");
const WEIGHTS = readImportFixture("loseit-weights.csv");

async function openImport(options) {
  const app = await renderApp(options);
  await openSetting("Import from another app");
  return app;
}

async function openFile(content, options) {
  const app = await openImport(options);
  app.services.files.setNextPickedFile("export.csv", content);
  await press("Choose a file");
  return app;
}

const seedImport = async (store) =>
  createImportRepo(store).saveImport({
    fileName: "export.csv",
    records: await convertContent(FOOD_LOG),
  });
const listImportedEntries = (store) => listEntries(store, "2026-08-05");

/** Delays the app's next query until the returned function is called. */
function blockDatabase({ databases: { connection } }) {
  const queryRows = connection.queryRows;
  let unblock;
  const unblocked = new Promise((resolve) => (unblock = resolve));
  jest
    .spyOn(connection, "queryRows")
    .mockImplementationOnce((...parameters) => unblocked.then(() => queryRows(...parameters)));
  return unblock;
}

test("explains how to export from a tracker", async () => {
  await openImport();
  await press(/^Cronometer/);
  expect(await screen.findByText(/export Daily Nutrition instead/)).toBeOnTheScreen();
});

test("stays on the introduction when the picker is dismissed", async () => {
  await openImport();
  await press("Choose a file");
  expect(screen.getByText("Bring your history")).toBeOnTheScreen();
});

describe("the preview", () => {
  test("shows the date range and writes nothing", async () => {
    const { store } = await openFile(FOOD_LOG);
    expect(await screen.findByText("Aug 5, 2026 – Aug 27, 2026")).toBeOnTheScreen();
    expect(await listImportedEntries(store)).toEqual([]);
  });

  test("shows each skipped row with its line and reason", async () => {
    await openFile(FOOD_LOG);
    expect(await screen.findByText("It was deleted in the other app.")).toBeOnTheScreen();
    expect(screen.getByText("Line 3 of export.csv")).toBeOnTheScreen();
  });

  test("offers no import when the diary has every row", async () => {
    await openFile(FOOD_LOG, { seed: seedImport });
    expect(await screen.findByText("2 rows are already in your diary.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add to diary" })).toBeNull();
  });
});

describe("questions", () => {
  test("need every answer before the preview", async () => {
    await openFile(WEIGHTS);
    await press(/Month first/, "radio");
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  test("decide the saved date and weight, also after a change of answer", async () => {
    const { store } = await openFile(WEIGHTS);
    await press(/Month first/, "radio");
    await press(/Kilograms/, "radio");
    await press("Continue");
    await press("Change my answers");
    await press(/Pounds/, "radio");
    await press("Continue");
    await press("Add to diary");
    await screen.findByText(/^Added 2 weights\./);
    const [weight] = await createWeightRepo(store).listWeights();
    expect(weight).toMatchObject({ date: "2026-08-05", kg: convertToKg(182.4, "lb") });
  });
});

describe("saving", () => {
  test("leads to the last imported day in the diary", async () => {
    await openFile(createFixtureZip("cronometer-servings.csv", "cronometer-biometrics.csv"));
    await press("Add to diary");
    await screen.findByText(/^Added 3 entries and 2 weights\./);
    await press("See your diary");
    expect(await screen.findByText("Crème fraîche")).toBeOnTheScreen();
  });

  test("shows a full disk, and succeeds on a second try", async () => {
    const { store } = await openFile(FOOD_LOG);
    await store.database.executeScript(
      "CREATE TRIGGER fail BEFORE INSERT ON entries BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
    );
    await press("Add to diary");
    await screen.findByText(/storage is full/);
    await store.database.executeScript("DROP TRIGGER fail");
    await press("Add to diary");
    expect(await screen.findByText(/^Added 2 entries\./)).toBeOnTheScreen();
  });

  test("adds nothing when it is cancelled", async () => {
    const { services, store } = await openFile(FOOD_LOG);
    await screen.findByRole("button", { name: "Add to diary" });
    const unblockDatabase = blockDatabase(services);
    await press("Add to diary");
    await press("Cancel");
    unblockDatabase();
    await screen.findByRole("button", { name: "Add to diary" });
    expect(await listImportedEntries(store)).toEqual([]);
  });
});

test("cancelling the read returns to the introduction", async () => {
  const { services } = await openImport();
  const unblockDatabase = blockDatabase(services);
  services.files.setNextPickedFile("export.csv", FOOD_LOG);
  await press("Choose a file");
  await press("Cancel");
  unblockDatabase();
  expect(await screen.findByText("Bring your history")).toBeOnTheScreen();
});

test("names the cause of a refusal, and accepts another file", async () => {
  const { services } = await openFile(createZip({ "xl/workbook.xml": "<workbook/>" }));
  await screen.findByText(/spreadsheet workbook/);
  services.files.setNextPickedFile("export.csv", FOOD_LOG);
  await press("Choose another file");
  expect(await screen.findByRole("button", { name: "Add to diary" })).toBeOnTheScreen();
});

test("lists past imports ten at a time", async () => {
  await openImport({
    async seed(store) {
      for (let index = 0; index < 11; index++) {
        const records = await convertContent(FOOD_LOG.replace("Oatmeal", `Oatmeal ${index}`));
        await createImportRepo(store).saveImport({ fileName: `${index}.csv`, records });
      }
    },
  });
  expect(screen.getAllByLabelText(/^Undo import of/)).toHaveLength(10);
  await press("Show earlier imports");
  expect(screen.getAllByLabelText(/^Undo import of/)).toHaveLength(11);
});

describe("undoing a past import", () => {
  test("removes its entries and its row", async () => {
    const { store } = await openImport({ seed: seedImport });
    await press("Undo import of export.csv");
    await press("Undo import");
    await flushUpdates();
    expect(await listImportedEntries(store)).toEqual([]);
    expect(screen.queryByText("Past imports")).toBeNull();
  });

  test("changes nothing unless it is confirmed", async () => {
    const { store } = await openImport({ seed: seedImport });
    await press("Undo import of export.csv");
    await press("Keep it");
    expect(await listImportedEntries(store)).toHaveLength(1);
  });
});
