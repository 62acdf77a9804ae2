/** A problem with the developer's machine. Its message is one sentence that says what to do. */
export class SetupError extends Error {}
