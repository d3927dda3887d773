import { toPermissionState } from "./permissionState";

test.each([
  ["never requested", "undetermined", false, true, "undetermined"],
  ["allowed", "granted", true, true, "granted"],
  ["refused once on Android", "denied", false, true, "denied"],
  ["refused on iOS, or twice on Android", "denied", false, false, "blocked"],
  ["held on Android with notifications off", "denied", true, true, "blocked"],
])("maps a permission that is %s", (_description, status, granted, canAskAgain, expected) => {
  expect(toPermissionState({ status, granted, canAskAgain })).toBe(expected);
});
