import { useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Line } from "react-native-svg";
import { formatNumber } from "@/domain/format";
import { useTheme } from "@/theme/ThemeContext";
import { SPACING } from "@/theme/tokens";
import { AppText } from "../typography/AppText";
import { useFontScale } from "../typography/useFontScale";
import { useIsTextLarge } from "../typography/useIsTextLarge";

const Y_AXIS_WIDTH = 40;
/** Keeps dots at the edges inside the picture. */
const INSET = 8;

export interface ChartScale {
  /** `fraction` runs from 0 at the left to 1 at the right. */
  toX: (fraction: number) => number;
  toY: (value: number) => number;
  plotWidth: number;
}

interface ChartFrameProps {
  /** The spoken summary of the data. */
  label: string;
  /** At the default text size. */
  height: number;
  /** Ascending. */
  yTicks: number[];
  /** Spread evenly from the left edge to the right edge. */
  xLabels: string[];
  /** Reports the touched position as a fraction of the width. */
  onTouch: (fraction: number) => void;
  renderPlot: (scale: ChartScale) => ReactNode;
}

/** The grid, axis labels and touch handling around an SVG plot. */
export function ChartFrame({
  label,
  height: baseHeight,
  yTicks,
  xLabels,
  onTouch,
  renderPlot,
}: ChartFrameProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  // Half of the text's growth keeps the axis labels apart.
  const height = (baseHeight * (1 + fontScale)) / 2;
  const axisMargin = { marginRight: Y_AXIS_WIDTH * fontScale };
  const shownXLabels = useIsTextLarge() ? [xLabels[0], xLabels.at(-1)] : xLabels;
  const [width, setWidth] = useState(0);
  const [min = 0, max = 1] = [yTicks[0], yTicks.at(-1)];
  const plotWidth = Math.max(1, width - 2 * INSET);
  const toX = (fraction: number) => INSET + fraction * plotWidth;
  const toY = (value: number) => INSET + ((max - value) / (max - min)) * (height - 2 * INSET);
  const reportTouch = ({ nativeEvent }: GestureResponderEvent) =>
    onTouch((nativeEvent.locationX - INSET) / plotWidth);

  return (
    <View accessible role="img" aria-label={label}>
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={reportTouch}
        onResponderMove={reportTouch}
        style={[styles.plot, axisMargin, { height }]}
      >
        <Svg width={width} height={height}>
          {yTicks.map((tick) => (
            <Line
              key={tick}
              x1={0}
              x2={width}
              y1={toY(tick)}
              y2={toY(tick)}
              stroke={colors.border}
            />
          ))}
          {width > 0 && renderPlot({ toX, toY, plotWidth })}
        </Svg>
      </View>
      {yTicks.map((tick) => (
        <AppText
          key={tick}
          variant="micro"
          weight="medium"
          color="secondaryText"
          style={[styles.yLabel, { top: toY(tick) - INSET * fontScale }]}
        >
          {formatNumber(tick, 1)}
        </AppText>
      ))}
      <View style={[styles.xLabels, axisMargin]}>
        {shownXLabels.map((text, index) => (
          <AppText key={index} variant="micro" weight="medium" color="secondaryText">
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With box-only, `locationX` is relative to this view and never to a shape in it.
  plot: { pointerEvents: "box-only" },
  yLabel: { position: "absolute", right: 0 },
  xLabels: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: SPACING.xs,
  },
});
