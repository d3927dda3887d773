import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { parseBarcode, type Barcode } from "@/domain/barcodes/barcodeInput";
import { usePermission } from "@/hooks/usePermission";
import type { BarcodeRead } from "@/services/camera";
import { useServices } from "@/services/ServicesContext";
import { RADII, SPACING } from "@/theme/tokens";
import { Button } from "../buttons/Button";
import { IconButton } from "../buttons/IconButton";
import { StateMessage } from "../feedback/StateMessage";
import { useIsTextLarge } from "../typography/useIsTextLarge";
import { CameraAccessMessage } from "./CameraAccessMessage";
import { Viewfinder } from "./Viewfinder";

interface CameraPanelProps {
  /** Called for every decoded frame whose check digit is valid. */
  onRead: (barcode: Barcode) => void;
  hint?: string;
  /** The camera runs only while this is true. */
  isActive?: boolean;
  /** Fills the free height of the parent. */
  isExpanded?: boolean;
  /** An action to offer when the camera cannot be used. */
  fallbackAction?: ReactNode;
}

/** The barcode camera with its torch, or the reason why it cannot run. Asks for the permission. */
export function CameraPanel({
  onRead,
  hint = "Point the camera at a barcode",
  isActive = true,
  isExpanded,
  fallbackAction,
}: CameraPanelProps) {
  const { camera } = useServices();
  const { state, requestPermission } = usePermission(camera);
  const isTextLarge = useIsTextLarge();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const showPermissionPrompt = useEffectEvent(() => void requestPermission());
  useEffect(() => {
    if (state === "undetermined") showPermissionPrompt();
  }, [state]);

  function handleRead({ data, symbology }: BarcodeRead) {
    const barcode = parseBarcode(data, symbology);
    if (barcode) onRead(barcode);
  }

  if (state !== null && state !== "granted") {
    return (
      <CameraAccessMessage state={state} onRequest={() => void requestPermission()}>
        {fallbackAction}
      </CameraAccessMessage>
    );
  }

  if (hasFailed) {
    return (
      <StateMessage
        icon="camera-off-outline"
        tone="warning"
        title="The camera didn’t start"
        message="Another app may be using it. You can still type the barcode."
      >
        <Button label="Try again" onPress={() => setHasFailed(false)} />
        {fallbackAction}
      </StateMessage>
    );
  }

  return (
    <View style={[styles.panel, isTextLarge && styles.tall, isExpanded && styles.expanded]}>
      {state === "granted" && isActive && (
        <View style={StyleSheet.absoluteFill}>
          <camera.BarcodeView
            isTorchOn={isTorchOn}
            onRead={handleRead}
            onError={() => setHasFailed(true)}
          />
        </View>
      )}
      <Viewfinder hint={hint} />
      <IconButton
        role="switch"
        label="Flashlight"
        aria-checked={isTorchOn}
        icon={isTorchOn ? "flashlight" : "flashlight-off"}
        tone={isTorchOn ? "solid" : "neutral"}
        size={40}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 240,
    overflow: "hidden",
    borderRadius: RADII.sheet,
    backgroundColor: "black",
  },
  // A large hint takes two lines.
  tall: { minHeight: 290 },
  expanded: { flexGrow: 1 },
  torch: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
});
