// `npm run dev`: builds missing assets, then runs `expo start` with the remaining arguments.
import { spawn } from "node:child_process";
import { parseArgs } from "node:util";
import { buildAssets } from "./assets/buildAssets";
import { readManifest } from "./assets/manifest";
import { GENERATED_DIRECTORY } from "./assets/paths";
import { reportFailure } from "./lib/reportFailure";

const DEFAULT_PORT = "8081";

function startExpo(expoArguments: string[]) {
  const { values } = parseArgs({
    args: expoArguments,
    options: { port: { type: "string", short: "p", default: DEFAULT_PORT } },
    strict: false,
  });
  console.log(`\nBrowser preview: http://localhost:${values.port} (or press w)`);
  console.log("Phone: scan the QR code with Expo Go for SDK 57\n");

  const expo = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", ...expoArguments],
    {
      stdio: "inherit",
      // Browsers get dev/public/index.html. Expo Go names its platform and gets the manifest.
      env: { ...process.env, EXPO_PUBLIC_FOLDER: "dev/public" },
    },
  );
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
  expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
}

/** Keeps the kind of an existing build, and repeats only the starter build, which takes seconds. */
async function prepareAssets() {
  const kind = readManifest(GENERATED_DIRECTORY)?.kind;
  if (kind === "full") console.log("Using the full assets. `npm run assets:build` updates them.");
  else await buildAssets({ isStarter: kind === "starter" });
}

async function runDevServer() {
  await prepareAssets();
  startExpo(process.argv.slice(2));
}

runDevServer().catch(reportFailure);
