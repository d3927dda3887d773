import { z } from "zod";

const permissionSchema = z.enum(["undetermined", "granted", "denied", "blocked"]);

/** The preview's settings, which are its URL parameters. docs/development.md describes them. */
export const previewOptionsSchema = z.strictObject({
  demo: z.enum(["1", "over", "empty"]).optional(),
  reset: z.literal("1").optional(),
  now: z.iso.datetime({ local: true }).optional(),
  camera: z.enum([...permissionSchema.options, "error"]).optional(),
  notifications: permissionSchema.optional(),
  catalog: z.enum(["unavailable", "slow"]).optional(),
  userDatabase: z.enum(["corrupt", "newer"]).optional(),
  reads: z.enum(["slow", "fail", "corrupt"]).optional(),
  writes: z.enum(["fail", "full"]).optional(),
  sharing: z.enum(["unavailable"]).optional(),
  picker: z.enum(["crash"]).optional(),
  textScale: z
    .string()
    .regex(/^\d(\.\d+)?$/)
    .optional(),
  units: z.enum(["us"]).optional(),
});
export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function getOptions(): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}

/** Writes to the URL, so that a reload keeps the options. `undefined` removes an option. */
export function setOptions(changes: PreviewOptions) {
  const options = previewOptionsSchema.parse({ ...getOptions(), ...changes });
  const parameters = new URLSearchParams(
    Object.entries(options).filter(([, value]) => value !== undefined),
  );
  history.replaceState(null, "", `?${parameters}`);
}

const SLOW_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Waits while the option `name` is `slow`, for at most `SLOW_TIMEOUT_MS`. */
export async function waitWhileSlow(name: "catalog" | "reads") {
  const deadline = Date.now() + SLOW_TIMEOUT_MS;
  while (getOptions()[name] === "slow" && Date.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
