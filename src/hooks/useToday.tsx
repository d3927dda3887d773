import { addDays, differenceInMilliseconds, startOfDay } from "date-fns";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { toDayKey, type DayKey } from "@/domain/dates";
import { useServices } from "@/services/ServicesContext";

const TodayContext = createContext<DayKey | null>(null);

export function TodayProvider({ children }: { children: ReactNode }) {
  const { clock, addResumeListener } = useServices();
  const [today, setToday] = useState(() => toDayKey(clock.getNow()));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout>;
    function refreshToday() {
      const now = clock.getNow();
      setToday(toDayKey(now));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        refreshToday,
        differenceInMilliseconds(startOfDay(addDays(now, 1)), now),
      );
    }
    refreshToday();
    const removeResumeListener = addResumeListener(refreshToday);
    return () => {
      clearTimeout(midnightTimer);
      removeResumeListener();
    };
  }, [clock, addResumeListener]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The current local day. It changes at midnight and on resume. */
export function useToday(): DayKey {
  const today = use(TodayContext);
  if (!today) throw new Error("useToday requires a TodayProvider.");
  return today;
}
