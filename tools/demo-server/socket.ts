import type { WebSocket } from 'ws';
import type { DemoHome } from '@/demo/demo-home';
import type { Message } from '@/demo/model/server-state';
import type { Faults, Step } from './faults';

export interface Circumstances {
  faults(): Faults;
  /** Runs work once the injected delay has passed. */
  delayed(work: () => void): void;
}

/** Joins one WebSocket to the home, with the faults in between. */
export function serveSocket(socket: WebSocket, home: DemoHome, { faults, delayed }: Circumstances): void {
  const lostReplies = new Set<number>();
  let hasSentToken = false;

  function survives(step: Step): boolean {
    const { badFrames, dropAt, hangAt } = faults();
    if (badFrames?.at === step) badFrames.frames.forEach((frame) => socket.send(frame));
    if (dropAt === step) socket.terminate();
    return dropAt !== step && hangAt !== step;
  }

  function admits({ id, type }: Message): boolean {
    if (!survives(type)) return false;
    const { fail, loseCallReply } = faults();
    const error = fail?.[type];
    if (error) send(JSON.stringify({ id, type: 'result', success: false, error }));
    else if (type === 'call_service' && loseCallReply) lostReplies.add(id);
    return !error;
  }

  function send(frame: string): void {
    const messages: Message[] = lostReplies.size > 0 ? [JSON.parse(frame)].flat() : [];
    const kept = messages.filter(({ id }) => !lostReplies.delete(id));
    if (kept.length === messages.length) delayed(() => socket.send(frame));
    else if (faults().loseCallReply === 'by-dropping') socket.terminate();
    else if (kept.length > 0) delayed(() => socket.send(JSON.stringify(kept)));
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
