import { useEffect, useEffectEvent } from "react";
import { toast } from "sonner-native";
import { isMilestone, type CurrentStreak } from "@/domain/streak";
import { useToday } from "@/hooks/useToday";
import { useClaimMilestone } from "@/queries/streak";
import { useServices } from "@/services/ServicesContext";
import { MilestoneBanner } from "./MilestoneBanner";

const DURATION_MS = 4000;
const TOAST_ID = "milestone";

/** Shows a banner, once, when `visibleStreak` stands at a milestone. */
export function useMilestoneCelebration(visibleStreak: CurrentStreak | undefined) {
  const today = useToday();
  const { haptics } = useServices();
  const claimMilestone = useClaimMilestone({
    // The user asked for no write, so a failure only skips the celebration.
    showsOwnError: true,
    onSuccess(dayCount) {
      if (dayCount === null) return;
      haptics.playSuccess();
      // At the top, it leaves the Undo toast and the logging buttons uncovered.
      toast.custom(<MilestoneBanner dayCount={dayCount} />, {
        id: TOAST_ID,
        duration: DURATION_MS,
        toasterId: "top",
      });
    },
  });

  const celebrateMilestone = useEffectEvent(() => claimMilestone.run(today));
  const milestoneDay =
    visibleStreak && isMilestone(visibleStreak.dayCount) ? visibleStreak.lastDay : null;
  useEffect(() => {
    if (milestoneDay === null) return;
    celebrateMilestone();
    // On the next screen, the banner would cover the content.
    return () => void toast.dismiss(TOAST_ID);
  }, [milestoneDay]);
}
