import { format } from "date-fns";
import { clock } from "./standIns/clock";

const REFRESH_INTERVAL_MS = 1000;

function appendBar(className: string) {
  const bar = document.createElement("div");
  bar.className = className;
  bar.ariaHidden = "true";
  return document.body.appendChild(bar);
}

/** Draws a status bar and a home indicator in the insets that phone.css simulates. */
export function showSystemBars() {
  appendBar("home-indicator");
  const timeText = appendBar("status-bar").appendChild(new Text());
  const updateTime = () => (timeText.data = format(clock.getNow(), "H:mm"));
  updateTime();
  setInterval(updateTime, REFRESH_INTERVAL_MS);
}
