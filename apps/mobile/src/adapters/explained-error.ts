/** A failure whose message is written for the user, and so is shown as it stands. */
export class ExplainedError extends Error {}
