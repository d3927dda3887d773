import { createFakeStoreServices } from "@test/fakes/createFakeStoreServices";
import { createFlagRepo } from "./flagRepo";

test.each([
  [true, "lb"],
  [false, "kg"],
])("with usesUsUnits %s the default weight unit is %s", async (usesUsUnits, expected) => {
  const flagRepo = createFlagRepo(createFakeStoreServices({ locale: { usesUsUnits } }));

  expect((await flagRepo.getFlags()).weightUnit).toBe(expected);
});

test.each(["{broken", '"purple"', "null"])(
  "the corrupt flag %s has its default and spares the others",
  async (text) => {
    const services = createFakeStoreServices();
    const flagRepo = createFlagRepo(services);
    await flagRepo.saveFlags({ bestStreak: 12 });

    await services.keyValueStore.setItem("theme", text);

    expect(await flagRepo.getFlags()).toMatchObject({ theme: "system", bestStreak: 12 });
  },
);
