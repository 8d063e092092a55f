import type { Environment } from '@/entities/environment';
import type { Resource } from '@/snapshot/resource';
import { currentUser } from '@/snapshot/resources/server';
import { templateRendering, type Rendering, type TemplateVariables } from '@/snapshot/resources/template';

type Reader = Pick<Environment, 'home'>;

/** A template that has not been fetched yet has neither a value nor an error. */
export interface Rendered {
  value?: unknown;
  /** Why there is no value. */
  error?: string;
  /** The error is what the server found wrong with the template, and not that it gave no answer. */
  isFaulty?: boolean;
}

export function isTemplate(value: unknown): value is string {
  return typeof value === 'string' && /\{[{%#]/.test(value);
}

/** A config's value, put through the server if it is Jinja. `user` is always among the variables. */
export function rendered(context: Reader, value: unknown, variables: TemplateVariables = {}): Rendered {
  if (!isTemplate(value)) return { value };
  const resource = resourceFor(context, value, variables);
  if (!resource) return {};
  const failure = context.home.failure(resource);
  const isFaulty = failure && failure.code === 'template_error';
  return { value: context.home.read(resource)?.result, error: failure?.message, isFaulty };
}

/** A number, flag, list or object stays one. Undefined while a template is unfetched, and if it failed. */
export function renderedValue(context: Reader, value: unknown, variables?: TemplateVariables): unknown {
  return rendered(context, value, variables).value;
}

/** Undefined for no value, for Jinja's `none`, while a template is unfetched, and if it failed. */
export function renderedText(
  context: Reader,
  value: unknown,
  variables?: TemplateVariables,
): string | undefined {
  return asText(renderedValue(context, value, variables));
}

export function asText(value: unknown): string | undefined {
  if (value == null) return undefined;
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** Only the variables that the template names are sent, so that cards which share it share one request. */
function resourceFor(
  { home }: Reader,
  template: string,
  variables: TemplateVariables,
): Resource<Rendering> | undefined {
  const words = new Set(template.match(/\w+/g));
  const named = Object.fromEntries(Object.entries(variables).filter(([name]) => words.has(name)));
  if (!words.has('user') || named.user !== undefined) return templateRendering(template, named);
  const user = home.read(currentUser);
  return user && templateRendering(template, { ...named, user: user.name });
}
