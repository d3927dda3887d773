import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { Option } from "@/components/forms/options";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { TemplateGrid } from "@/components/templates/TemplateGrid";
import { SPACING } from "@/theme/tokens";
import type { LoggingTarget } from "../loggingTarget";
import { RecentSegment } from "./RecentSegment";
import { SavedSegment } from "./SavedSegment";

type Segment = "recent" | "saved" | "templates";

const SEGMENT_OPTIONS: Option<Segment>[] = [
  { value: "recent", label: "Recent" },
  { value: "saved", label: "Saved" },
  { value: "templates", label: "Templates" },
];

interface BrowseSegmentsProps {
  target: LoggingTarget;
  onChangeText: (text: string) => void;
}

/** What the screen offers before the user types. */
export function BrowseSegments({ target, onChangeText }: BrowseSegmentsProps) {
  const [segment, setSegment] = useState<Segment>("recent");
  const { date, meal } = target.slot;

  function changeSegment(newSegment: Segment) {
    Keyboard.dismiss();
    setSegment(newSegment);
  }

  return (
    <>
      <View style={styles.control}>
        <SegmentedControl
          label="Browse"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={changeSegment}
        />
      </View>
      {segment === "recent" && (
        <RecentSegment key={`${date} ${meal}`} target={target} onChangeText={onChangeText} />
      )}
      {segment === "saved" && <SavedSegment target={target} />}
      {segment === "templates" && <TemplateGrid slot={target.slot} />}
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
