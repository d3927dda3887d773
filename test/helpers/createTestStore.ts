import { openStore } from "@/db/store";
import { createFakeStoreServices } from "../fakes/createFakeStoreServices";

export function createTestStore(options) {
  return openStore(createFakeStoreServices(options));
}
