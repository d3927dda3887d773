export function StreakBadge() {
  return null;
}
