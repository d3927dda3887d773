import { View, type DimensionValue } from "react-native";
import { describeError } from "@/domain/errors";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { Button } from "../buttons/Button";
import { Row } from "../layout/Row";
import { StateMessage } from "./StateMessage";

const ROW_TITLE_WIDTHS = ["62%", "48%", "70%", "55%"] as const;

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => unknown };
  /** The heights of the blocks that the loaded content will have. The default is list rows. */
  blockHeights?: number[];
}

/** What to show while a query has no data: skeleton blocks, or its error with a retry. */
export function QueryFallback({ query, blockHeights }: QueryFallbackProps) {
  const styles = useStyles();
  if (query.error) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="warning"
        title="This couldn’t be loaded"
        message={describeError(query.error, "Your data hasn’t changed.")}
      >
        <Button label="Try again" variant="primary" onPress={() => query.refetch()} />
      </StateMessage>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.blocks}>
      {blockHeights
        ? blockHeights.map((height, index) => (
            <View key={index} style={[styles.block, { height }]} />
          ))
        : ROW_TITLE_WIDTHS.map((width) => <SkeletonRow key={width} titleWidth={width} />)}
    </View>
  );
}

function SkeletonRow({ titleWidth }: { titleWidth: DimensionValue }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.tile} />
      <View style={styles.lines}>
        <View style={[styles.line, { width: titleWidth }]} />
        <View style={[styles.line, styles.caption]} />
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  blocks: { gap: SPACING.md },
  block: { borderRadius: RADII.card, backgroundColor: colors.fill, opacity: 0.6 },
  row: { paddingTop: SPACING.sm },
  tile: { width: 40, height: 40, borderRadius: RADII.tile, backgroundColor: colors.fill },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADII.pill, backgroundColor: colors.fill },
  caption: { width: "40%", opacity: 0.6 },
}));
