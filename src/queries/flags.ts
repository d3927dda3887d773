import { queryOptions, useSuspenseQuery } from "@tanstack/react-query";
import { createFlagRepo } from "@/db/repositories/flagRepo";
import type { Store } from "@/db/store";
import type { Flags } from "@/domain/flags";
import { useStore } from "./StoreContext";
import { createQueryKey } from "./topics";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";

export function createFlagsQuery(store: Store) {
  return queryOptions({
    queryKey: createQueryKey(["flags"], ["flags"]),
    queryFn: () => createFlagRepo(store).getFlags(),
    gcTime: Infinity,
  });
}

export function useFlags(): Flags {
  return useSuspenseQuery(createFlagsQuery(useStore())).data;
}

export function useSaveFlags(options?: WriteOptions<void, Partial<Flags>>) {
  return useStoreMutation({
    topics: ["flags"],
    write: (store, changes: Partial<Flags>) => createFlagRepo(store).saveFlags(changes),
    ...options,
  });
}
