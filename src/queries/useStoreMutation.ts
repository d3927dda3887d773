import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import type { Store } from "@/db/store";
import { useStore } from "./StoreContext";
import { invalidateTopics, type Topic } from "./topics";

export interface WriteOptions<Result, Variables> {
  /** Runs even if the component has unmounted. */
  onSuccess?: (result: Result, variables: Variables) => void;
  /** For a button that leaves its screen: ignores every call after the first, unless that fails. */
  runsOnce?: boolean;
  /** For a screen that shows `error` itself. By default a failure is shown in a toast. */
  showsOwnError?: boolean;
}

interface StoreMutationOptions<Result, Variables> extends WriteOptions<Result, Variables> {
  topics: readonly Topic[];
  write: (store: Store, variables: Variables) => Promise<Result>;
}

export function useStoreMutation<Result, Variables = void>(
  options: StoreMutationOptions<Result, Variables>,
) {
  const store = useStore();
  const queryClient = useQueryClient();
  const hasStarted = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (variables: Variables) => options.write(store, variables),
    meta: { showsOwnError: options.showsOwnError },
    onSuccess: (result, variables) => options.onSuccess?.(result, variables),
    onError: () => {
      hasStarted.current = false;
    },
    // A write that spans the database and the flags can fail after changing one of them.
    onSettled: () => void invalidateTopics(queryClient, options.topics),
  });

  function run(variables: Variables) {
    if (options.runsOnce && hasStarted.current) return;
    hasStarted.current = true;
    mutate(variables);
  }

  return { run, isPending, error, reset };
}
