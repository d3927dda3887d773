import { createDefaultFlags, flagsSchema, type Flags } from "@/domain/flags";
import type { Store } from "../store";

const FLAG_NAMES = flagsSchema.keyof().options;

export function createFlagRepo({ keyValueStore, locale }: Pick<Store, "keyValueStore" | "locale">) {
  const defaults = createDefaultFlags(locale.usesUsUnits);

  /** A missing, unreadable or corrupt flag has its default value. */
  async function readFlag(name: keyof Flags) {
    try {
      return flagsSchema.shape[name].parse(JSON.parse((await keyValueStore.getItem(name)) ?? ""));
    } catch {
      return defaults[name];
    }
  }

  return {
    async getFlags(): Promise<Flags> {
      const pairs = await Promise.all(FLAG_NAMES.map(async (name) => [name, await readFlag(name)]));
      return flagsSchema.parse(Object.fromEntries(pairs));
    },

    async saveFlags(changes: Partial<Flags>): Promise<void> {
      for (const [name, value] of Object.entries(changes)) {
        await keyValueStore.setItem(name, JSON.stringify(value));
      }
    },
  };
}
