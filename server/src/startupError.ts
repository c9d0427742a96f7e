/** A fault that the operator fixes in the environment. Its message is the whole report. */
export class StartupError extends Error {}

export function reportStartupFailure(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
