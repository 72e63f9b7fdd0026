/** A problem that the operator can fix. The command line prints it without a stack trace. */
export class OperatorError extends Error {}
