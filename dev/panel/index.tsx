// The entry of the desktop page, which frames the preview beside its control panel.
import { createRoot } from "react-dom/client";
import { DesktopPage } from "./DesktopPage";

document.getElementById("splash")?.remove();
const rootElement = document.getElementById("root");
if (rootElement) createRoot(rootElement).render(<DesktopPage />);
