/**
 * A point in a connection's life: `upgrade` (the HTTP request), `greeting` (before `auth_required`),
 * `auth` (before the token is judged), or the type of a command, before it is carried out.
 */
export type Step = 'upgrade' | 'greeting' | 'auth' | (string & {});

export interface Faults {
  /** Resets each new TCP connection. */
  refuse?: boolean;
  /** Answers every request so, the upgrade too: a proxy's 502, redirect or login page. */
  httpReply?: { status: number; headers?: Record<string, string>; body?: string };
  /** Stays open, and neither takes this step nor answers it. */
  hangAt?: Step;
  /** Cuts the connection in place of this step. */
  dropAt?: Step;
  /** Sends these frames, just as they are, before this step. */
  badFrames?: { at: Step; frames: (string | Uint8Array)[] };
  /** Gives the frames that are sent in place of each one: altered, none, or some that were held back. */
  rewrite?: (frame: string) => string[];
  /** Sends half of the first frame that holds this text, and then stays silent or cuts the connection. */
  breakOff?: { within: string; then: 'hang' | 'drop' };
  /** Holds back each frame and each picture. */
  delayMs?: number;
  /** Carries out commands of these types at once, and holds their answers back for so long. Others overtake them. */
  slow?: Record<string, number>;
  /** Carries out each call, and then either never answers it or cuts the connection. */
  loseCallReply?: 'silently' | 'by-dropping';
  /** Refuses commands of these types without carrying them out, such as `call_service`. */
  fail?: Record<string, { code: string; message: string }>;
  /** Answers each call at once. Its devices respond this much later. */
  slowDeviceMs?: number;
  /** Never answers a request for a picture. */
  hangPictures?: boolean;
}
