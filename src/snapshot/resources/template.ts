import { CommandError, ConnectionError } from '@/home-assistant/errors';
import type { Command, Session } from '@/home-assistant/session';
import * as v from '@/libraries/valibot';
import { MINUTE } from '@/time';
import type { Resource, WatchSource } from '../resource';

export type TemplateVariables = Record<string, unknown>;

/** Wrapped, since null is a result too. The server turns text that reads as a number or a list into one. */
export interface Rendering {
  result: unknown;
  /** The template uses something that is undefined, so it has no strict rendering. */
  isLenient?: boolean;
}

/** Shorter than a command's limit, so that a slow template fails alone. */
const LONGEST_WAIT_MS = 5000;

const outcome = v.union([
  v.object({ error: v.string(), level: v.literal('ERROR') }),
  v.object({ result: v.unknown(), listeners: v.object({}) }),
]);

type Outcome = v.InferOutput<typeof outcome>;

function strictly(template: string, variables: TemplateVariables): Command {
  return { type: 'render_template', template, variables, strict: true, report_errors: true };
}

function leniently(template: string, variables: TemplateVariables): Command {
  // The server keeps what it has compiled by its text, and the frontend may have had this text compiled strictly.
  return { type: 'render_template', template: `${template}{##}`, variables };
}

const usesUndefined = (error: string): boolean => error.startsWith('UndefinedError');

export function templateRendering(template: string, variables: TemplateVariables = {}): Resource<Rendering> {
  return {
    key: `template/${JSON.stringify([template, variables])}`,
    request: ['template', template, variables],
    followsStates: true,
    fetch: ({ session, previous }) => renderTemplate(session, template, variables, previous?.isLenient),
    watch: (source) => watchTemplate(template, variables, source),
  };
}

/**
 * Without `report_errors` the server says nothing at all about a faulty template. With it, unless `strict`, it
 * sends a warning for each use of something undefined, and drops the socket when 4,096 are waiting. So errors
 * come from a strict rendering, and a template that is only careless gets a lenient one that reports nothing.
 */
export async function renderTemplate(
  session: Session,
  template: string,
  variables: TemplateVariables,
  wasLenient: boolean = false,
): Promise<Rendering> {
  const known = wasLenient && (await renderLeniently(session, template, variables));
  if (known) return known;
  const strict = await firstOutcome(session, strictly(template, variables));
  if (!strict) throw new ConnectionError('timeout');
  if ('result' in strict) return { result: strict.result };
  const isCareless = !wasLenient && usesUndefined(strict.error);
  const lenient = isCareless && (await renderLeniently(session, template, variables));
  if (!lenient) throw new CommandError('template_error', strict.error);
  return lenient;
}

async function renderLeniently(
  session: Session,
  template: string,
  variables: TemplateVariables,
): Promise<Rendering | undefined> {
  const event = await firstOutcome(session, leniently(template, variables));
  return event && 'result' in event ? { result: event.result, isLenient: true } : undefined;
}

/** A strict rendering tracks nothing past its first undefined name, so a lenient one runs while it fails. */
async function watchTemplate(
  template: string,
  variables: TemplateVariables,
  { session, previous, onValue, onStale }: WatchSource<Rendering>,
): Promise<() => void> {
  let lenient: Promise<(() => void) | void> | undefined;
  let lastError: string | undefined;
  let isStopped = false;
  let silence: ReturnType<typeof setTimeout> | undefined;
  /** A lenient rendering that fails says nothing, so a long silence is looked into. */
  function awaitWord(): void {
    clearTimeout(silence);
    silence = setTimeout(() => (onStale(), awaitWord()), MINUTE);
  }
  function startLenient(): void {
    if (lenient || isStopped) return;
    const subscribed = session.subscribe(leniently(template, variables), outcome, (event) => {
      if (!lenient || !('result' in event)) return;
      awaitWord();
      onValue({ result: event.result, isLenient: true });
    });
    lenient = subscribed.catch(onStale);
    awaitWord();
  }
  function stopLenient(): void {
    clearTimeout(silence);
    void lenient?.then((stop) => stop?.());
    lenient = lastError = undefined;
  }
  const subscribing = session.subscribe(strictly(template, variables), outcome, (event) => {
    if ('result' in event) return (stopLenient(), onValue({ result: event.result }));
    if (event.error === lastError) return;
    lastError = event.error;
    if (usesUndefined(event.error)) startLenient();
    onStale();
  });
  if (previous?.isLenient) startLenient();
  function stop(): void {
    isStopped = true;
    stopLenient();
  }
  // Frames still come while a socket closes, so a failure must stop it for good too.
  const stopStrict = await subscribing.catch((error: unknown) => (stop(), Promise.reject(error)));
  return () => (stop(), stopStrict());
}

/** Undefined if the server says nothing. */
async function firstOutcome(session: Session, command: Command): Promise<Outcome | undefined> {
  let hear!: (event: Outcome | undefined) => void;
  const heard = new Promise<Outcome | undefined>((resolve) => (hear = resolve));
  const stop = await session.subscribe(command, outcome, hear);
  const giveUp = (): void => hear(undefined);
  const timer = setTimeout(giveUp, LONGEST_WAIT_MS);
  // The server renders before it reads another command, so a pong shows that silence is its answer.
  if (!command.report_errors) session.command({ type: 'ping' }, v.unknown()).then(giveUp, () => undefined);
  const event = await Promise.race([heard, session.closed]);
  clearTimeout(timer);
  stop();
  if (!event && !session.isOpen) throw new ConnectionError('lost');
  return event ?? undefined;
}
