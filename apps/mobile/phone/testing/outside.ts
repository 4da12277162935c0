/** What runs beside the test in plain Node. See node/environment.cjs. */
export const { outside } = globalThis;

/** The server's stand-in: `signIn`, `faults`, `mails`, `seed`. */
export const { server } = outside;

/** The weather source. Replace its `answer`. */
export const { weather } = outside;

/** A module of the server by its path under `src`, such as `testing/operators`. */
export const { fromServer } = outside;
