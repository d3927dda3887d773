import type { ReactNode } from "react";
import type { PermissionState } from "@/services/permissions";
import { useServices } from "@/services/ServicesContext";
import { Button } from "../buttons/Button";
import { StateMessage } from "../feedback/StateMessage";

const PURPOSE = "Gramleaf uses the camera only to read barcodes. No picture is saved or sent.";

interface CameraAccessMessageProps {
  state: Exclude<PermissionState, "granted">;
  onRequest: () => void;
  /** A further action. */
  children?: ReactNode;
}

export function CameraAccessMessage({ state, onRequest, children }: CameraAccessMessageProps) {
  const { openSystemSettings } = useServices();
  const isUndetermined = state === "undetermined";
  const isBlocked = state === "blocked";
  return (
    <StateMessage
      icon={isUndetermined ? "barcode-scan" : "camera-off-outline"}
      tone={isUndetermined ? "primary" : "warning"}
      title={isUndetermined ? "Scan with your camera" : "Camera access is off"}
      message={isBlocked ? `${PURPOSE} You can turn it on in your phone’s settings.` : PURPOSE}
    >
      {!isBlocked && <Button label="Allow camera" onPress={onRequest} />}
      {!isUndetermined && (
        <Button
          label="Open settings"
          variant={isBlocked ? "solid" : "primary"}
          onPress={() => void openSystemSettings()}
        />
      )}
      {children}
    </StateMessage>
  );
}
