/** `runCleanups` calls each function that was passed to `defer`, last first, even if one throws. */
export function createCleanupStack() {
  const cleanups = [];
  return {
    defer: (cleanUp) => cleanups.unshift(cleanUp),
    async runCleanups() {
      const errors = [];
      for (const cleanUp of cleanups) {
        try {
          await cleanUp();
        } catch (error) {
          errors.push(error);
        }
      }
      if (errors.length > 0)
        throw new AggregateError(errors, `Cleanup failed: ${errors.join('; ')}`);
    },
  };
}
