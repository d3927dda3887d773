import type { SqlExecutor } from "@/services/sql";

export interface CatalogRepo {
  connection: SqlExecutor;
}

export function createCatalogRepo(connection: SqlExecutor): CatalogRepo {
  return { connection };
}
