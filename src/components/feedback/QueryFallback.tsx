import { View } from "react-native";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { Button } from "../buttons/Button";
import { StateMessage } from "./StateMessage";

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
  /** The heights of the blocks that the loaded content will have. */
  blockHeights?: number[];
}

/** What to show while a query has no data: skeleton blocks, or its error with a retry. */
export function QueryFallback({ query, blockHeights = [56, 56, 56] }: QueryFallbackProps) {
  const styles = useStyles();
  if (query.isError) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="warning"
        title="This couldn’t be loaded"
        message="Your data hasn’t changed."
      >
        <Button label="Try again" variant="primary" onPress={() => query.refetch()} />
      </StateMessage>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.blocks}>
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  blocks: { gap: SPACING.md },
  block: { borderRadius: RADII.card, backgroundColor: colors.fill, opacity: 0.6 },
}));
