import { domainOf, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { remembered } from '@/remembered';
import type { CallTap, Confirmation, Tap } from '@/scene/tap';
import { currentUser } from '@/snapshot/resources/server';
import { namedEntities } from './call-target';
import type { Environment } from './environment';
import { entityName } from './name';
import { directedAction, mainAction, toggleAction, type EntityAction } from './toggle';

/** What a tap does, and what a screen reader says for it. */
export interface Control {
  tap: Tap;
  label: string;
}

const ONE_TAP_DOMAINS = new Set(
  'light switch fan input_boolean group automation humidifier valve button input_button scene script'.split(
    ' ',
  ),
);

const data = v.nullish(v.anyRecord);
const actionSchema = v.object({
  action: v.string(),
  entity: v.nullish(v.string()),
  navigation_path: v.nullish(v.string()),
  url_path: v.nullish(v.string()),
  perform_action: v.nullish(v.string()),
  service: v.nullish(v.string()),
  data,
  service_data: data,
  target: data,
  confirmation: v.optional(v.unknown()),
});
type Action = v.InferOutput<typeof actionSchema>;
const confirmationSchema = v.object({
  text: v.fallback(v.optional(v.string()), undefined),
  exemptions: v.fallback(v.array(v.object({ user: v.string() })), []),
});

const parsedActions = new WeakMap<object, { action?: Action }>();

function actionOf(config: unknown): Action | undefined {
  if (typeof config !== 'object' || config === null) return undefined;
  return remembered(parsedActions, config, () => ({ action: v.parsed(actionSchema, config) })).action;
}

/** `confirmation` is an action's option of that name. */
export function entityControl(
  env: Environment,
  entity: EntityState,
  action: EntityAction | undefined,
  name?: string,
  confirmation?: unknown,
): Control | undefined {
  if (!action || entity.state === 'unavailable') return undefined;
  const confirm = confirmationOf(env, confirmation);
  return {
    tap: confirm ? { ...action.tap, confirm } : action.tap,
    label: env.locale.t(action.phrase, { name: name ?? entityName(env, entity) }),
  };
}

export function toggleControl(env: Environment, entity: EntityState, name?: string): Control | undefined {
  return entityControl(env, entity, toggleAction(entity), name);
}

/** The toggle, run or press of an entity that has one. */
export function oneTapControl(
  env: Environment,
  entity: EntityState,
  name?: string,
  confirmation?: unknown,
): Control | undefined {
  return ONE_TAP_DOMAINS.has(domainOf(entity.entityId))
    ? entityControl(env, entity, mainAction(entity), name, confirmation)
    : undefined;
}

/** A config's `tap_action`. One that is missing or that a widget cannot perform opens the server. */
export function actionControl(
  env: Environment,
  config: unknown,
  entityId?: string,
  name?: string,
): Control | undefined {
  const { t } = env.locale;
  const action = actionOf(config);
  const entity = entityId ? env.home.state(entityId) : undefined;
  const subject = name ?? (entity ? entityName(env, entity) : t('action.dashboard'));
  const confirm = confirmationOf(env, action?.confirmation);
  const [domain, service] = (action?.perform_action ?? action?.service ?? '').trim().toLowerCase().split('.');

  switch (action?.action) {
    case 'none':
      return undefined;
    case 'toggle': {
      if (!entity) return undefined;
      const toggle = toggleAction(entity);
      if (!toggle && entity.state !== 'unavailable') break;
      return entityControl(env, entity, toggle, subject, action.confirmation);
    }
    case 'perform-action':
    case 'call-service': {
      if (!domain || !service) break;
      const given = {
        data: action.data ?? action.service_data ?? undefined,
        target: action.target ?? undefined,
      };
      const call: CallTap = { kind: 'call', domain, service, ...given, confirm };
      // Only the card's own entity is known to be shown, and only a shown state says which way was meant.
      const toggle =
        entity && namedEntities(call).join() === entity.entityId ? directedAction(call, entity) : undefined;
      return { label: t(toggle?.phrase ?? 'action.run', { name: subject }), tap: toggle?.tap ?? call };
    }
    case 'navigate':
      if (!action.navigation_path) break;
      return {
        label: t('action.goTo', { name: subject }),
        tap: { kind: 'navigate', path: action.navigation_path, confirm },
      };
    case 'url':
      if (!action.url_path) break;
      return {
        label: t('action.link', { name: subject }),
        tap: { kind: 'url', url: action.url_path, confirm },
      };
  }
  return {
    label: t('action.details', { name: subject }),
    tap: { kind: 'open', entityId: action?.entity ?? entityId, confirm },
  };
}

function confirmationOf(env: Environment, config: unknown): Confirmation | undefined {
  if (!config) return undefined;
  const { text, exemptions = [] } = v.parsed(confirmationSchema, config) ?? {};
  const isExempt = exemptions.some(({ user }) => user === env.home.read(currentUser)?.id);
  return isExempt ? undefined : { text };
}
