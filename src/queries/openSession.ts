import { MutationCache, QueryClient } from "@tanstack/react-query";
import { openStore, type Store, type StoreServices } from "@/db/store";
import { createFlagsQuery } from "./flags";
import { createGoalHistoryQuery } from "./goals";
import { createProfileQuery } from "./profile";

export interface Session {
  store: Store;
  queryClient: QueryClient;
}

/** Opens the store and loads the data that every screen reads synchronously. */
export async function openSession(
  services: StoreServices,
  onWriteError: (error: Error) => void,
): Promise<Session> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // All data is local, and changes only through a mutation that invalidates it.
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.showsOwnError) onWriteError(error);
      },
    }),
  });
  const store = await openStore(services);
  try {
    await Promise.all([
      queryClient.fetchQuery(createFlagsQuery(store)),
      queryClient.fetchQuery(createProfileQuery(store)),
      queryClient.fetchQuery(createGoalHistoryQuery(store)),
    ]);
  } catch (error) {
    await store.database.close();
    throw error;
  }
  return { store, queryClient };
}
