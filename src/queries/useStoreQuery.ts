import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { Store } from "@/db/store";
import { useStore } from "./StoreContext";
import { createQueryKey, type Topic } from "./topics";

interface StoreQueryOptions<Data> {
  /** A name, followed by every value that `read` depends on. */
  key: readonly unknown[];
  topics: readonly Topic[];
  read: (store: Store) => Promise<Data>;
  /** Returns the previous key's data while a new key loads, so that the screen never flashes. */
  keepsPreviousData?: boolean;
  /** False for a hidden screen, whose query then waits until the screen is shown again. */
  subscribed?: boolean;
  gcTime?: number;
}

export function useStoreQuery<Data>({
  key,
  topics,
  read,
  keepsPreviousData,
  ...options
}: StoreQueryOptions<Data>) {
  const store = useStore();
  return useQuery({
    queryKey: createQueryKey(topics, key),
    queryFn: () => read(store),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...options,
  });
}
