import { useEffect, useRef, useState } from "react";
import type { LocalNotification } from "@/services/notifications";
import { getOptions, setOptions, type PreviewOptions } from "../previewOptions";
import { ControlPanel } from "./ControlPanel";

const POLL_INTERVAL_MS = 500;
const INITIAL_URL = location.href;

export function DesktopPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [options, setShownOptions] = useState(getOptions);
  const [notifications, setNotifications] = useState<LocalNotification[]>([]);
  const getControls = () => frameRef.current?.contentWindow?.previewControls;

  // The framed app changes its own options, for example after a permission prompt.
  useEffect(() => {
    const timer = setInterval(() => {
      const frame = frameRef.current?.contentWindow;
      if (!frame?.previewControls) return;
      history.replaceState(null, "", frame.location.href);
      setShownOptions(getOptions());
      setNotifications(frame.previewControls.listPendingNotifications());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function changeOptions(changes: PreviewOptions) {
    setOptions(changes);
    setShownOptions(getOptions());
    getControls()?.setOptions(changes);
    getControls()?.resumeApp();
  }

  function restartApp(changes: PreviewOptions) {
    setOptions(changes);
    location.reload();
  }

  return (
    <main className="desktop">
      <iframe ref={frameRef} title="Gramleaf" src={INITIAL_URL} />
      <ControlPanel
        options={options}
        notifications={notifications}
        onChange={changeOptions}
        onRestart={restartApp}
        onResume={() => getControls()?.resumeApp()}
        onTapNotification={() => getControls()?.tapNotification()}
      />
    </main>
  );
}
