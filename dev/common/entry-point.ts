import { SetupError } from './setup-error';

const PARENT_POLL_INTERVAL_MS = 500;

/** npm runs a script through a shell that does not forward signals, which would orphan it. */
function exitWithParentProcess(): void {
  const parentPid = process.ppid;
  setInterval(() => process.ppid !== parentPid && process.exit(1), PARENT_POLL_INTERVAL_MS).unref();
}

/** Runs a script's `main`, and reports a SetupError without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  exitWithParentProcess();
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
