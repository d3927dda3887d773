// Usage: npm run assets:build [-- --starter]
import { parseArgs } from "node:util";
import { buildAssets } from "./assets/buildAssets";

async function runCommand(): Promise<void> {
  const { values } = parseArgs({ options: { starter: { type: "boolean" } } });
  await buildAssets({ isStarter: values.starter });
}

runCommand().catch((error: Error) => {
  console.error(`The asset build failed, and changed no output. ${error.message}`);
  process.exitCode = 1;
});
