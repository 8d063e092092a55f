/** Why the server could not be talked to. */
export type ConnectionFault = 'unauthorized' | 'unreachable' | 'timeout' | 'lost' | 'not-home-assistant';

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
