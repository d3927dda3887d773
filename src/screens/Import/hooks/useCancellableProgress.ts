import { useEffect, useRef, useState } from "react";
import type { ProgressReporter } from "@/domain/import/progress";

export class CancellationError extends Error {
  override name = "CancellationError";
}

/** The progress of one task at a time. Unmounting cancels the task. */
export function useCancellableProgress() {
  const [fraction, setFraction] = useState(0);
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  /** The reporter yields to the UI, and rejects with a `CancellationError` after `cancelTask`. */
  function startTask(): ProgressReporter {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setFraction(0);
    return async (completedFraction) => {
      setFraction(completedFraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal.aborted) throw new CancellationError("The user cancelled the task.");
    };
  }

  return { fraction, startTask, cancelTask: () => controller.current?.abort() };
}
