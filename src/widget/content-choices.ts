import type { RawConfig } from '@/cards/core/card';
import { isPlainText } from '@/cards/kit/text/plain-text';
import { findChosenCard, type FoundCard } from '@/dashboard/chosen/chosen-cards';
import { isGeneratedOverview, proposedDevices } from '@/dashboard/chosen/proposal';
import { loadDashboard } from '@/dashboard/load-dashboard';
import { mentionedEntities } from '@/dashboard/mentioned-entities';
import { byName } from '@/dashboard/strategies/ordering';
import type { Environment } from '@/entities/environment';
import { everyListed, type Listed } from '@/entities/inventory';
import { entityName, friendlyName } from '@/entities/name';
import { areaOf, areaWith, deviceWith } from '@/entities/place';
import { isEntityId } from '@/home-assistant/entity';
import { withSession } from '@/home-assistant/shared-session';
import { fetchStates } from '@/home-assistant/states';
import { compact, sortBy } from '@/libraries/es-toolkit';
import type { Size } from '@/scene/nodes';
import type { Home } from '@/snapshot/home';
import type { Account } from '@/storage/accounts';
import type { Content } from '@/storage/content';
import type { WidgetConfig } from '@/storage/widget-configs';
import { freshOrStored } from './choices';
import { currentLocale, environmentOf } from './environment';
import { fitOf } from './fit';
import { viewName } from './frame/tabs';

/** A card or device, as set-up names it. */
export interface Label {
  name: string;
  /** Its view or room. */
  place?: string;
}

export interface DeviceChoice extends Label {
  entityId: string;
  /** All that it can be searched by, as `folded` gives it. */
  words: string;
}

/** By name, those in rooms first, and a device's settings and diagnostics last. Hidden ones are left out. */
export async function loadDevices(account: Account): Promise<DeviceChoice[]> {
  // The states are wanted only for their names, so they are not stored.
  const [states, filed] = await Promise.all([
    withSession(account, (session) => fetchStates(session, 'all')),
    freshOrStored(account, filings),
  ]);
  const devices = compact([...states.values()]).flatMap((entity) => {
    const { entityId } = entity;
    const { hidden, category, place, device } = filed.get(entityId) ?? {};
    if (hidden || !isEntityId(entityId)) return [];
    const name = friendlyName(entity) || entityId;
    const words = folded(compact([name, place, device, entityId]).join(' '));
    return { entityId, name, place, words, rank: category ? 2 : Number(!place) };
  });
  return sortBy(
    byName(currentLocale(), devices, ({ name }) => name),
    ['rank'],
  );
}

function filings(home: Home): Map<string, Listed & { place?: string; device?: string }> {
  return new Map(
    everyListed(home).map((each) => [
      each.id,
      { ...each, place: areaWith(home, each)?.name, device: deviceWith(home, each)?.name },
    ]),
  );
}

/** Without capitals and accents, so that "kuche" finds "Küche". */
function folded(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, '')
    .toLowerCase();
}

/** Those that have every word that was typed, in any order. */
export function devicesMatching(devices: DeviceChoice[], typed: string): DeviceChoice[] {
  const wanted = compact(folded(typed).split(/\s+/));
  return devices.filter(({ words }) => wanted.every((word) => words.includes(word)));
}

/** What a new widget starts with: as many proposed devices as fit, or null if the owner wrote the dashboard. */
export function loadProposal(account: Account, config: WidgetConfig, size: Size): Promise<Content | null> {
  return freshOrStored(account, (home) => {
    const dashboard = loadDashboard(environmentOf(home), config.dashboardPath);
    const entityIds =
      typeof dashboard !== 'string' && isGeneratedOverview(dashboard) ? proposedDevices(home) : [];
    const fewer = entityIds.map((_, left): Content => ({
      kind: 'devices',
      entityIds: entityIds.slice(0, entityIds.length - left),
    }));
    return (
      fewer.find((content) => fitOf({ ...config, content }, size, home).pages === 1) ?? fewer.at(-1) ?? null
    );
  });
}

/** Of the widget's chosen content in its order. */
export function contentLabels({ dashboardPath, content }: WidgetConfig, home: Home): Label[] {
  if (!content) return [];
  const env = environmentOf(home);
  if (content.kind === 'devices') return content.entityIds.map((entityId) => deviceLabel(entityId, env));
  const dashboard = loadDashboard(env, dashboardPath);
  return content.cards.map((chosen) => {
    const found = typeof dashboard === 'string' ? undefined : findChosenCard(chosen, dashboard, env);
    return found ? cardLabel(found, env) : { name: env.locale.t('app.content.cardNotFound') };
  });
}

function deviceLabel(entityId: string, env: Environment): Label {
  const entity = env.home.state(entityId);
  return { name: entity ? entityName(env, entity) : entityId, place: areaOf(env.home, entityId)?.name };
}

export function cardLabel({ stored, shown = stored }: FoundCard, env: Environment): Label {
  return { name: cardName(shown.config, env), place: viewName(stored.view, env.locale) };
}

function cardName(card: RawConfig, env: Environment): string {
  const title = [card.title, card.name, card.heading, card.primary].find(isPlainText);
  const entities = compact(mentionedEntities(card).map((entityId) => env.home.state(entityId)));
  const names = entities.slice(0, 3).map((entity) => entityName(env, entity));
  return title ?? (names.join(', ') || String(card.type).replace('custom:', ''));
}
