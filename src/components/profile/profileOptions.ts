import type { Activity, GoalType, Sex } from "@/domain/profile";
import type { WeightUnit } from "@/domain/weight";
import type { CardOption } from "../forms/ChoiceCards";
import type { Option } from "../forms/options";

export const GOAL_TYPE_LABELS: Record<GoalType, string> = {
  lose: "Lose weight",
  maintain: "Maintain",
  gain: "Build muscle",
};

export const GOAL_TYPE_OPTIONS: CardOption<GoalType>[] = [
  {
    value: "lose",
    label: GOAL_TYPE_LABELS.lose,
    description: "Eat a little less, keep your muscle",
    icon: "trending-down",
  },
  {
    value: "maintain",
    label: GOAL_TYPE_LABELS.maintain,
    description: "Eat well and hold steady",
    icon: "scale-balance",
  },
  {
    value: "gain",
    label: GOAL_TYPE_LABELS.gain,
    description: "More protein, a small surplus",
    icon: "arm-flex",
  },
];

export const SEX_OPTIONS: Option<Sex>[] = [
  { value: "f", label: "Female" },
  { value: "m", label: "Male" },
];

export const ACTIVITY_OPTIONS: CardOption<Activity>[] = [
  { value: "sedentary", label: "Sedentary", description: "Mostly sitting" },
  { value: "light", label: "Light", description: "1–3 workouts a week" },
  { value: "moderate", label: "Moderate", description: "3–5 workouts a week" },
  { value: "active", label: "Active", description: "Training most days" },
];

export const BODY_UNIT_OPTIONS: Option<WeightUnit>[] = [
  { value: "kg", label: "kg, cm" },
  { value: "lb", label: "lb, ft" },
];
