import type { MetadataItem } from "@/domain/metadata";
import { metadataTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";

export function createMetadataRepo({ database }: Store) {
  return {
    async findValue(name: MetadataItem["name"]): Promise<string | null> {
      const [item] = await selectRecords(database, metadataTable, "WHERE name = ?", [name]);
      return item?.value ?? null;
    },

    saveItem: (item: MetadataItem) => insertRecords(database, metadataTable, [item], "update"),
  };
}
