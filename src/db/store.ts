import type { Services } from "@/services/services";
import { openUserDatabase } from "./openUserDatabase";
import { createCatalogRepo, type CatalogRepo } from "./repositories/catalogRepo";
import type { UserDatabase } from "./userDatabase";

export type StoreServices = Pick<
  Services,
  "databases" | "keyValueStore" | "clock" | "createId" | "locale"
>;

/** What every repository is created from. */
export interface Store extends StoreServices {
  database: UserDatabase;
  /** Resolves to null if the catalog cannot be opened. */
  catalog: Promise<CatalogRepo | null>;
}

/** Resolves when the user database is ready. The catalog continues to open in the background. */
export async function openStore(services: StoreServices): Promise<Store> {
  const { databases, keyValueStore, clock, createId, locale } = services;
  const database = await openUserDatabase(databases);
  const catalog = databases
    .openCatalog()
    .then(createCatalogRepo)
    .catch(() => null);
  return { database, databases, catalog, keyValueStore, clock, createId, locale };
}
