import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createThemedStyles, useTheme } from "@/theme/ThemeContext";
import { RADII, type ColorName } from "@/theme/tokens";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** A lighter bar behind `progress`, for the value after a pending change. */
  previewProgress?: number;
  color: ColorName;
  height?: number;
}

function BarFill({
  progress,
  color,
  opacity,
}: {
  progress: number;
  color: string;
  opacity: number;
}) {
  const styles = useStyles();
  // withTiming follows the system's reduced-motion setting.
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${progress * 100}%`, { duration: 400 }),
  }));
  return <Animated.View style={[styles.fill, { backgroundColor: color, opacity }, widthStyle]} />;
}

/** Only the picture. The component around it gives the spoken value. */
export function ProgressBar({ progress, previewProgress, color, height = 8 }: ProgressBarProps) {
  const styles = useStyles();
  const fillColor = useTheme().colors[color];
  return (
    <View style={[styles.track, { height }]}>
      {previewProgress !== undefined && (
        <BarFill progress={previewProgress} color={fillColor} opacity={0.4} />
      )}
      <BarFill progress={progress} color={fillColor} opacity={1} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { overflow: "hidden", borderRadius: RADII.pill, backgroundColor: colors.fill },
  fill: { position: "absolute", top: 0, bottom: 0, left: 0, borderRadius: RADII.pill },
}));
