import { CommandError, ConnectionError } from '@/home-assistant/errors';
import type { Session } from '@/home-assistant/session';
import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';

export type TemplateVariables = Record<string, unknown>;

/** Wrapped, since null is a result too. The server turns text that reads as a number or a list into one. */
export interface Rendering {
  result: unknown;
}

/** Shorter than a command's limit, so that a slow template fails alone. */
const LONGEST_WAIT_MS = 5000;

// Warnings, such as one about an undefined variable, come first and are followed by the result.
const outcome = v.union([
  v.object({ error: v.string(), level: v.literal('ERROR') }),
  v.object({ result: v.unknown(), listeners: v.object({}) }),
]);

export function templateRendering(template: string, variables: TemplateVariables = {}): Resource<Rendering> {
  return {
    key: `template/${JSON.stringify([template, variables])}`,
    request: ['template', template, variables],
    followsStates: true,
    fetch: ({ session }) => renderTemplate(session, template, variables),
  };
}

export async function renderTemplate(
  session: Session,
  template: string,
  variables: TemplateVariables,
): Promise<Rendering> {
  let hear!: (event: v.InferOutput<typeof outcome>) => void;
  const heard = new Promise<v.InferOutput<typeof outcome>>((resolve) => (hear = resolve));
  // Without `report_errors` the server says nothing at all about a faulty template.
  const command = { type: 'render_template', template, variables, report_errors: true };
  const stop = await session.subscribe(command, outcome, hear);
  const timer = setTimeout(() => hear({ error: 'No answer', level: 'ERROR' }), LONGEST_WAIT_MS);
  const event = await Promise.race([heard, session.closed]);
  clearTimeout(timer);
  stop();
  if (!event) throw new ConnectionError('lost');
  if ('error' in event) throw new CommandError('template_error', event.error);
  return { result: event.result };
}
