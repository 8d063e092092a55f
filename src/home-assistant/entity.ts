export interface EntityState {
  entityId: string;
  state: string;
  /** Whatever the server sent: check a value's type before using it. */
  attributes: Record<string, unknown>;
  /** ISO times, by the server's clock. */
  lastChanged: string;
  lastUpdated: string;
}

/** What the entity registry says about showing an entity. */
export interface EntityDisplay {
  entityId: string;
  platform: string;
  displayPrecision: number | null;
  name: string | null;
  icon: string | null;
  translationKey?: string;
  hasEntityName?: boolean;
  /** What stands before the entity's own name in its full name: `device` or `area`. */
  nextNamePart?: string;
  deviceId?: string;
  areaId?: string;
  category?: string;
  hidden?: boolean;
  labels?: string[];
}

/** The server refuses a whole subscription over one id that breaks this rule. */
const ENTITY_ID = /^[a-z0-9]+(_[a-z0-9]+)*\.[a-z0-9]+(_[a-z0-9]+)*$/;

export function isEntityId(value: unknown): value is string {
  return typeof value === 'string' && value.length <= 255 && ENTITY_ID.test(value);
}

export function domainOf(entityId: string): string {
  return entityId.slice(0, entityId.indexOf('.'));
}

export function textAttribute(entity: EntityState, name: string): string | undefined {
  const value = entity.attributes[name];
  return typeof value === 'string' ? value : undefined;
}

export function numberAttribute(entity: EntityState, name: string): number | undefined {
  const value = entity.attributes[name];
  return typeof value === 'number' && Number.isFinite(value) ? value : undefined;
}

export function textListAttribute(entity: EntityState, name: string): string[] {
  const value = entity.attributes[name];
  return Array.isArray(value) ? value.filter((item) => typeof item === 'string') : [];
}

export function supports(entity: EntityState, featureBit: number): boolean {
  return ((numberAttribute(entity, 'supported_features') ?? 0) & featureBit) !== 0;
}
