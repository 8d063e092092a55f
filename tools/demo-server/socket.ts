import type { Duplex } from 'node:stream';
import { group } from 'd3-array';
import type { WebSocket } from 'ws';
import type { DemoHome } from '@/demo/demo-home';
import type { Message } from '@/demo/model/server-state';
import type { Faults, Step } from './faults';

export interface Circumstances {
  faults(): Faults;
  /** Runs work once the injected delay has passed. */
  delayed(work: () => void, extraMs?: number): void;
  /** The connection beneath the WebSocket. */
  wire: Duplex;
}

/** The head of a text frame with a 16-bit length, and less than it promises. */
function halfFrame(text: string): Buffer {
  const half = Buffer.from(text).subarray(0, Math.min(text.length / 2, 200));
  return Buffer.concat([Buffer.from([0x81, 126, 0x01, 0x00]), half]);
}

/** Joins one WebSocket to the home, with the faults in between. */
export function serveSocket(
  socket: WebSocket,
  home: DemoHome,
  { faults, delayed, wire }: Circumstances,
): void {
  const lostReplies = new Set<number>();
  const slowReplies = new Map<number, number>();
  let hasSentToken = false;
  let hasBrokenOff = false;

  function transmit(frame: string): void {
    const { rewrite, breakOff } = faults();
    if (hasBrokenOff) return;
    if (!breakOff || !frame.includes(breakOff.within))
      return (rewrite?.(frame) ?? [frame]).forEach((each) => socket.send(each));
    hasBrokenOff = true;
    wire.write(halfFrame(frame));
    if (breakOff.then === 'drop') wire.end();
  }

  function survives(step: Step): boolean {
    const { badFrames, dropAt, hangAt } = faults();
    if (badFrames?.at === step) badFrames.frames.forEach((frame) => socket.send(frame));
    if (dropAt === step) socket.terminate();
    return dropAt !== step && hangAt !== step;
  }

  function admits({ id, type }: Message): boolean {
    if (!survives(type)) return false;
    const { fail, loseCallReply, slow } = faults();
    if (slow?.[type]) slowReplies.set(id, slow[type]);
    const error = fail?.[type];
    if (error) send(JSON.stringify({ id, type: 'result', success: false, error }));
    else if (type === 'call_service' && loseCallReply) lostReplies.add(id);
    return !error;
  }

  function send(frame: string): void {
    const messages: Message[] = lostReplies.size + slowReplies.size > 0 ? [JSON.parse(frame)].flat() : [];
    const kept = messages.filter(({ id }) => !lostReplies.delete(id));
    if (kept.length < messages.length && faults().loseCallReply === 'by-dropping') return socket.terminate();
    if (messages.length === 0) return delayed(() => transmit(frame));
    for (const [extraMs, batch] of group(kept, ({ id }) => slowReplies.get(id)))
      delayed(() => transmit(JSON.stringify(batch)), extraMs);
  }

  socket.on('error', () => socket.terminate());
  if (!survives('greeting')) return;
  const connection = home.accept({ send, admits, close: () => delayed(() => socket.close()) });
  socket.on('close', connection.close);
  socket.on('message', (data) => {
    if (!hasSentToken && !survives('auth')) return;
    hasSentToken = true;
    connection.receive(String(data));
  });
}
