/** Why the server could not be talked to. */
export type ConnectionFault =
  | 'unauthorized'
  | 'unreachable'
  | 'timeout'
  | 'lost'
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
