import type { ComponentProps } from "react";
import { COMPACT_FONT_SCALE } from "@/theme/typography";
import { MaxFontScaleContext } from "../typography/AppText";
import { Row } from "./Row";

/** The row of a navigation bar. Its title and its actions stop growing at the same font scale. */
export function HeaderBar(props: ComponentProps<typeof Row>) {
  return (
    <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
      <Row {...props} />
    </MaxFontScaleContext>
  );
}
