import { openSetting } from "@test/helpers/navigation";
import { screen } from "@testing-library/react-native";
import { OATS } from "@test/helpers/foods";
import { logFood } from "@test/helpers/logFood";
import { press, renderApp, typeInto } from "@test/helpers/renderApp";
import { createFlagRepo } from "@/db/repositories/flagRepo";
import { UserFacingError } from "@/domain/errors";

const BACKUP_NAME = "gramleaf-backup-2027-01-08.json";

async function openData(prepare) {
  const app = await renderApp({
    async seed(store, services) {
      await logFood(store, OATS);
      await prepare?.(store, services);
    },
  });
  await openSetting("Your data");
  return app;
}

async function deleteAllData() {
  await press("Delete all data");
  await typeInto("Type DELETE to confirm", "delete ");
  await press("Delete everything");
}

test("Export opens the share sheet with the backup", async () => {
  const { services } = await openData();

  await press("Export backup");

  expect(services.files.shareFile).toHaveBeenCalledWith("exports", BACKUP_NAME, "application/json");
});

test("the last export is shown", async () => {
  await openData();

  await press("Export backup");

  expect(screen.getByText("Last export: Today")).toBeOnTheScreen();
});

describe("when sharing is unavailable", () => {
  async function failToShare() {
    const { services } = await openData();
    services.files.shareFile.mockRejectedValue(new UserFacingError("Sharing isn’t available."));
    await press("Export backup");
    return services;
  }

  test("the error is shown and the file is kept", async () => {
    const services = await failToShare();

    expect(screen.getByText("Sharing isn’t available.")).toBeOnTheScreen();
    expect(await services.files.listNames("exports")).toEqual([BACKUP_NAME]);
  });

  test("it does not count as an export", async () => {
    await failToShare();

    expect(screen.getByText("Not exported yet")).toBeOnTheScreen();
  });
});

test("a diary that is too damaged to export can be shared as a file", async () => {
  const { services } = await openData();
  jest
    .spyOn(services.databases.connection, "queryRows")
    .mockRejectedValue(new Error("database disk image is malformed"));
  await press("Export backup");

  await press("Share diary file");

  expect(services.databases.shareUserDatabase).toHaveBeenCalledTimes(1);
});

test("the food diary is shared as CSV", async () => {
  const { services } = await openData();

  await press("Export food diary as CSV");

  expect(await services.files.readText("exports", "gramleaf-entries-2027-01-08.csv")).toContain(
    OATS.name,
  );
});

test("nothing can be deleted without the confirmation word", async () => {
  await openData();
  await press("Delete all data");

  await typeInto("Type DELETE to confirm", "DELET");

  expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
});

test("deleting all data leaves no flag, reminder or file", async () => {
  const { services } = await openData(async (store, { notifications, files }) => {
    notifications.permission.state = "granted";
    await createFlagRepo(store).saveFlags({
      reminders: { enabled: true, intervalHours: 2, startTime: "09:00", endTime: "21:00" },
    });
    await files.writeText("safetyCopies", "before-migration-1.db", "");
  });
  await press("Export backup");
  expect(services.notifications.pending.size).toBeGreaterThan(0);

  await deleteAllData();

  const { exports, safetyCopies } = services.files.directories;
  expect(
    [services.keyValueStore.items, services.notifications.pending, exports, safetyCopies].map(
      ({ size }) => size,
    ),
  ).toEqual([0, 0, 0, 0]);
});

test("a new start after deleting shows none of the old diary", async () => {
  await openData();
  await deleteAllData();

  await press("Skip");

  expect(await screen.findByText("Nothing logged yet")).toBeOnTheScreen();
});
