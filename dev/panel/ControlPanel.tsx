import type { LocalNotification } from "@/services/notifications";
import { previewOptionsSchema, type PreviewOptions } from "../previewOptions";

interface ControlPanelProps {
  options: PreviewOptions;
  notifications: LocalNotification[];
  onChange: (changes: PreviewOptions) => void;
  onRestart: (changes: PreviewOptions) => void;
  onResume: () => void;
  onTapNotification: () => void;
}

const { shape } = previewOptionsSchema;

const SELECTS = [
  { name: "camera", label: "Camera", values: shape.camera.unwrap().options },
  { name: "notifications", label: "Notifications", values: shape.notifications.unwrap().options },
  { name: "textScale", label: "Text size", values: ["1.3", "2"] },
  { name: "units", label: "Region", values: shape.units.unwrap().options, needsRestart: true },
  { name: "catalog", label: "Catalog", values: shape.catalog.unwrap().options, needsRestart: true },
  {
    name: "userDatabase",
    label: "User database",
    values: shape.userDatabase.unwrap().options,
    needsRestart: true,
  },
  { name: "reads", label: "Reads", values: shape.reads.unwrap().options },
  { name: "writes", label: "Writes", values: shape.writes.unwrap().options },
  { name: "sharing", label: "Sharing", values: shape.sharing.unwrap().options },
  { name: "picker", label: "Date picker", values: shape.picker.unwrap().options },
] satisfies { name: keyof PreviewOptions; label: string; values: string[]; needsRestart?: true }[];

const timeFormat = new Intl.DateTimeFormat("en", {
  weekday: "short",
  hour: "numeric",
  minute: "2-digit",
  hourCycle: "h23",
});

export function ControlPanel(props: ControlPanelProps) {
  const { options, notifications, onChange, onRestart } = props;
  return (
    <aside className="panel">
      <h1>Preview controls</h1>

      <h2>Replace all data with</h2>
      <button onClick={() => onRestart({ demo: "1" })}>Demo data</button>
      <button onClick={() => onRestart({ reset: "1" })}>A fresh install</button>

      <h2>Clock</h2>
      <input
        type="datetime-local"
        aria-label="Clock"
        max="9999-12-31T23:59"
        defaultValue={options.now}
        onChange={(event) => onChange({ now: event.target.value || undefined })}
      />
      <button onClick={props.onResume}>Resume app</button>
      <button onClick={() => onRestart({})}>Restart app</button>

      <h2>Device</h2>
      {SELECTS.map(({ name, label, values, needsRestart }) => (
        <label key={name}>
          {label}
          <select
            value={options[name] ?? ""}
            onChange={({ target }) =>
              (needsRestart ? onRestart : onChange)({ [name]: target.value || undefined })
            }
          >
            <option value="">default</option>
            {values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}

      <h2>Pending notifications ({notifications.length})</h2>
      <ul>
        {notifications.map(({ id, fireAt, title }) => (
          <li key={id}>
            {timeFormat.format(fireAt)} · {title}
          </li>
        ))}
      </ul>
      <button onClick={props.onTapNotification}>Tap a notification</button>
    </aside>
  );
}
