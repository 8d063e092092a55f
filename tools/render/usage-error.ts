/** A mistake in the command line or in a file that it names. It is shown as one line, without a stack. */
export class UsageError extends Error {}
