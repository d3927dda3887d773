import { StyleSheet } from "react-native";
import { Button } from "@/components/buttons/Button";
import { RunningTotalBar } from "@/components/food/RunningTotalBar";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { Row } from "@/components/layout/Row";
import type { Entry } from "@/domain/entry";
import { SPACING } from "@/theme/tokens";

const MODE_OPTIONS = [
  { value: false, label: "One product" },
  { value: true, label: "Keep scanning" },
];

interface ScannerFooterProps {
  /** Newest first. */
  entries: Entry[];
  keepsScanning: boolean;
  onChangeMode: (keepsScanning: boolean) => void;
  onUndo: (entry: Entry) => void;
  onTypeBarcode: () => void;
  onDone: () => void;
}

export function ScannerFooter({
  entries,
  keepsScanning,
  onChangeMode,
  onUndo,
  onTypeBarcode,
  onDone,
}: ScannerFooterProps) {
  const [newestEntry] = entries;

  return (
    <>
      {newestEntry ? (
        <RunningTotalBar entries={entries} onUndo={() => onUndo(newestEntry)} />
      ) : (
        <SegmentedControl
          label="Scanning mode"
          options={MODE_OPTIONS}
          value={keepsScanning}
          onChange={onChangeMode}
        />
      )}
      <Row wraps style={styles.actions}>
        <Button
          label="Type barcode"
          icon="keyboard-outline"
          variant="primary"
          onPress={onTypeBarcode}
          style={styles.action}
        />
        {newestEntry && <Button label="Done" onPress={onDone} style={styles.action} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ actions: { rowGap: SPACING.sm }, action: { flexGrow: 1 } });
