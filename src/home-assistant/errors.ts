/** Why the server could not be talked to. */
export type ConnectionFault =
  | 'unauthorized'
  /** The token is good, but its user may sign in only from the server's own network. */
  | 'local-only'
  | 'unreachable'
  /** The phone has none, or Android withholds it from the app, as in Doze. */
  | 'no-network'
  | 'timeout'
  | 'lost'
  /** The server sent a frame that is malformed or too large. */
  | 'garbled'
  /** The server answers, but is starting or stopping. */
  | 'starting'
  /** The phone's secure storage failed, so the token is there but out of reach. */
  | 'secure-storage'
  | 'not-home-assistant'
  /** The server refuses this device's address after too many failed logins. */
  | 'banned'
  | 'certificate'
  /** An access proxy wants its own login. */
  | 'login-page'
  /** Plain http, on a network that the owner has not approved. */
  | 'wrong-network';

export class ConnectionError extends Error {
  constructor(
    readonly fault: ConnectionFault,
    /** What the platform said about it, if anything. */
    readonly detail?: string,
  ) {
    super(detail ? `${fault}: ${detail}` : fault);
  }
}

/** The server answered, but refused the command or sent a reply of the wrong shape. */
export class CommandError extends Error {
  constructor(
    /** The server's own code, such as `config_not_found`, or `bad_reply`. */
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
