/** Runs an entry point. A failure prints its message without a stack trace and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error && error.message ? error.message : error);
    // Drizzle reports the failed statement, and PostgreSQL's reason only as the cause.
    if (error instanceof Error && error.cause instanceof Error) {
      console.error(`Cause: ${error.cause.message}`);
    }
    process.exit(1);
  }
}
