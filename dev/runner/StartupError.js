/** A failure whose message says what to fix, so it is printed without a stack. */
export class StartupError extends Error {}
