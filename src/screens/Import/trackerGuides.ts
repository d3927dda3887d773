import type { IconName } from "@/components/media/Icon";
import type { Tone } from "@/theme/tones";

export interface TrackerGuide {
  name: string;
  /** What its export brings. */
  contents: string;
  icon: IconName;
  tone: Tone;
  steps: string[];
  note: string;
}

export const TRACKER_GUIDES: TrackerGuide[] = [
  {
    name: "MyFitnessPal",
    contents: "Meal totals and weights",
    icon: "run",
    tone: "water",
    steps: [
      "In MyFitnessPal, open Nutrition and tap Export. This needs Premium.",
      "Choose the dates. MyFitnessPal emails you a link.",
      "Save the zip to your phone and choose it here.",
    ],
    note: "MyFitnessPal exports a total for each meal, without the names of the foods.",
  },
  {
    name: "Cronometer",
    contents: "Foods, totals and weights",
    icon: "chart-donut",
    tone: "warning",
    steps: [
      "On Cronometer’s website, open your account settings and choose Export Data.",
      "Export Food & Recipe Entries, and Biometrics for your weights.",
      "Save the files to your phone and choose them here, one at a time.",
    ],
    note: "If your food entries come without nutrients, export Daily Nutrition instead.",
  },
  {
    name: "Lose It!",
    contents: "Foods and weights",
    icon: "scale-bathroom",
    tone: "primary",
    steps: [
      "Sign in on the Lose It! website.",
      "Export all your data, or a weekly summary as a spreadsheet.",
      "Save the zip or CSV file to your phone and choose it here.",
    ],
    note: "Exercise and the foods that you deleted are left out.",
  },
  {
    name: "MacroFactor",
    contents: "Foods and weights",
    icon: "chart-timeline-variant",
    tone: "neutral",
    steps: [
      "In MacroFactor, open More, then Data Export.",
      "Export your food log and your scale weight.",
      "Save the files to your phone and choose them here, one at a time.",
    ],
    note: "If you get an .xlsx file, open it in a spreadsheet app and save it as “CSV UTF-8”.",
  },
];
