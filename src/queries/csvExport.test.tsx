import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { createImportRepo } from "@/db/repositories/importRepo";
import { ServicesContext } from "@/services/ServicesContext";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { convertContent, createZip } from "@test/helpers/importFiles";
import { useExportCsv } from "./csvExport";
import { openSession } from "./openSession";
import { StoreContext } from "./StoreContext";

const DIARY_ZIP = createZip({
  "food.csv": "Date,Meal,Food Name,Calories\n2026-10-05,Lunch,Rice,200\n",
  "weights.csv": "Date,Weight (lb)\n2026-10-05,180.4\n",
});

test.each([
  ["entries", "2026-10-05,Lunch,Rice,,1 serving,,,200,"],
  ["weights", "Date,Weight (lb)\r\n2026-10-05,180.4\r\n"],
])("writes the %s of a US device to a file and shares it", async (kind, expectedText) => {
  const services = createFakeServices({ locale: { usesUsUnits: true } });
  const { store, queryClient } = await openSession(services, jest.fn());
  const records = await convertContent(DIARY_ZIP);
  await createImportRepo(store).saveImport({ fileName: "diary.zip", records });
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </StoreContext>
    </ServicesContext>
  );
  const onSuccess = jest.fn();
  const { result } = renderHook(() => useExportCsv({ onSuccess }), { wrapper });

  act(() => result.current.run(kind));
  await waitFor(() => expect(onSuccess).toHaveBeenCalled());

  const fileName = `gramleaf-${kind}-2027-01-08.csv`;
  expect(services.files.shareFile).toHaveBeenCalledWith("exports", fileName, "text/csv");
  expect(await services.files.readText("exports", fileName)).toContain(expectedText);
});
