import type { CardContext } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import { entityField, flagField, listField, numberField, rawField, textField } from '@/cards/core/fields';
import { attributeText } from '@/entities/attribute-text';
import { namedColor } from '@/entities/color';
import { everyListed, statesOf } from '@/entities/inventory';
import { entityName } from '@/entities/name';
import { quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { domainOf, textAttribute, textListAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { seriesColor } from '@/scene/chart/paint';
import type { Color } from '@/scene/nodes';
import type { Resource } from '@/snapshot/resource';
import { presentIn } from '@/snapshot/resources/catalogue';
import { entityHistory, type History } from '@/snapshot/resources/history';
import { lastHours } from '@/time';
import type { Place } from './projection';

const labelFields = { label_mode: textField, attribute: textField, unit: textField, focus: flagField };
const entrySchema = v.preprocess(
  (entry) => (typeof entry === 'string' ? { entity: entry } : entry),
  v.object({ ...labelFields, entity: entityField, name: textField, color: rawField }),
);
const sourceSchema = v.preprocess(
  (source) => (typeof source === 'string' ? { source } : source),
  v.object({ ...labelFields, source: v.string() }),
);

export const subjectFields = {
  entities: listField(entrySchema),
  geo_location_sources: listField(sourceSchema),
  show_all: flagField,
  conditions: rawField,
  hours_to_show: numberField,
};

type SubjectsConfig = v.InferOutput<v.Mapping<typeof subjectFields>>;
type Entry = v.InferOutput<typeof entrySchema>;

/** Someone or something on the map. */
export interface Subject {
  entity: EntityState;
  place: Place;
  name: string;
  /** What its marker shows where the config asks for more than the name's initials or the picture. */
  shows?: 'icon' | 'name' | { reading: string };
  color: Color;
  isZone: boolean;
  isFocus: boolean;
  /** Oldest first. */
  trail: Place[];
  /** What the trail is taken from. */
  past?: Resource<History>;
}

export function placeAt(latitude: unknown, longitude: unknown): Place | undefined {
  const [north, east] = [v.parse(numberField, latitude), v.parse(numberField, longitude)];
  // Trackers without a fix report 0, 0.
  if (north === undefined || east === undefined || (north === 0 && east === 0)) return undefined;
  return Math.abs(north) <= 90 && Math.abs(east) <= 360 ? { latitude: north, longitude: east } : undefined;
}

const ownPlace = ({ attributes }: EntityState): Place | undefined =>
  placeAt(attributes.latitude, attributes.longitude);

export function readSubjects(context: CardContext, config: SubjectsConfig): Subject[] {
  const listed = config.show_all ? everyLocated(context) : (config.entities ?? []);
  return [...listed, ...fromSources(context, config)].flatMap((entry, at): Subject[] => {
    const entity = readEntity(context, entry.entity);
    const place = entity && (ownPlace(entity) ?? placeOfZone(context, entity));
    if (!entity || !place || !conditionsMet(config.conditions, context, entry.entity, 'frontend')) return [];
    const isZone = domainOf(entry.entity) === 'zone';
    const hours = isZone || at >= listed.length ? 0 : (config.hours_to_show ?? 0);
    const radius = v.parse(numberField, entity.attributes[isZone ? 'radius' : 'gps_accuracy']);
    const past =
      hours > 0
        ? entityHistory(entry.entity, lastHours(context.now, hours), ['latitude', 'longitude'])
        : undefined;
    return [
      {
        entity,
        past,
        place: { ...place, radius: Math.max(0, radius ?? 0) },
        name: entityName(context, entity, entry.name),
        shows: labelOf(context, entity, entry),
        color: namedColor(context.theme, entry.color) ?? seriesColor(context.theme, at),
        isZone,
        isFocus: entry.focus !== false,
        trail: past ? [...trailOf(context.home.read(past)), place] : [],
      },
    ];
  });
}

/** A router's tracker knows that a phone is at home, but has no coordinates for it. */
function placeOfZone({ home }: CardContext, entity: EntityState): Place | undefined {
  const zoneIds = [
    ...textListAttribute(entity, 'in_zones'),
    ...(entity.state === 'home' ? ['zone.home'] : []),
  ];
  const zones = zoneIds.flatMap((zoneId) => home.state(zoneId) ?? []);
  return zones
    .filter((zone) => !zone.attributes.passive)
    .map(ownPlace)
    .find(Boolean);
}

/** Such as quakes and lightning, which come and go too quickly for the catalogue. */
const EVENTS = 'geo_location';

function presentEvents(home: CardContext['home']): EntityState[] {
  return (home.read(presentIn(EVENTS)) ?? []).flatMap((entityId) => home.state(entityId) ?? []);
}

/** Without the trackers that stand for a person, who would otherwise be there twice. */
function everyLocated({ home }: CardContext): Entry[] {
  const isPerson = (entity: EntityState): boolean => domainOf(entity.entityId) === 'person';
  const settled = everyListed(home).filter(
    ({ domain, isLocated }) => (isLocated || /^(person|device_tracker)$/.test(domain)) && domain !== EVENTS,
  );
  const located = [...statesOf(home, settled), ...presentEvents(home)].filter(
    (entity) => ownPlace(entity) || isPerson(entity),
  );
  const sources = located.filter(isPerson).map((person) => textAttribute(person, 'source'));
  return located
    .filter(({ entityId }) => !sources.includes(entityId) && !home.display(entityId)?.hidden)
    .map(({ entityId }) => v.parse(entrySchema, entityId));
}

function fromSources({ home }: CardContext, { geo_location_sources: sources = [] }: SubjectsConfig): Entry[] {
  if (sources.length === 0) return [];
  const named = (name: unknown): v.InferOutput<typeof sourceSchema> | undefined =>
    sources.find(({ source }) => source === name);
  return presentEvents(home).flatMap(({ entityId, attributes }) => {
    const source = named(attributes.source) ?? named('all');
    return source ? v.parse(entrySchema, { ...source, entity: entityId }) : [];
  });
}

function labelOf(
  context: CardContext,
  entity: EntityState,
  { label_mode: mode, attribute, unit }: Entry,
): Subject['shows'] {
  if (mode === 'icon' || mode === 'name') return mode;
  if (mode === 'state') return { reading: stateText(context, entity) };
  if (mode !== 'attribute' || !attribute) return undefined;
  return { reading: quantity(context.locale, attributeText(context, entity, attribute), unit).text };
}

function trailOf(history: History | undefined): Place[] {
  const { latitude = [], longitude = [] } = history?.attributes ?? {};
  return latitude.flatMap((north, at) => placeAt(north, longitude[at]) ?? []);
}
