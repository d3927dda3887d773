import { useReturnToToday } from "@/hooks/useReturnToToday";
import { useLogEntries } from "@/queries/entries";

/** Returns a function that logs once, then shows the logged day on the Today tab. */
export function useLogAndReturn() {
  const returnToToday = useReturnToToday();
  return useLogEntries({ runsOnce: true, onSuccess: (_entries, { date }) => returnToToday(date) })
    .run;
}
