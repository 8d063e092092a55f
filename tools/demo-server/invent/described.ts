import { deviceKinds } from '@/demo/devices';
import { describeEntity } from '@/demo/devices/describe';
import { bestMatch } from '@/demo/devices/kind';
import type { Attributes, EntitySpec } from '@/demo/model/entity-spec';
import { domainOf, isEntityId, objectIdOf, slugOf } from '@/demo/model/names';

const ROOMS = ['Kitchen', 'Office'];
const MEMBER_DOMAINS: [RegExp, string][] = [
  [/light|lamp/, 'light'],
  [/motion|door|window|person|people|family/, 'binary_sensor'],
];

const isMapping = (value: unknown): value is Attributes =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
/** Not a pattern or a comparison. */
const isLiteral = (value: unknown): value is string => typeof value === 'string' && /^[\w ]+$/.test(value);

/** Entities that fit what a config describes in its `include` lists and does not name. */
export function describedEntities(config: unknown, key: string = ''): EntitySpec[] {
  if (Array.isArray(config)) return config.flatMap((item) => describedEntities(item, key));
  if (!isMapping(config)) return [];
  if (key === 'include') return fitting(config);
  return Object.entries(config).flatMap(([name, value]) => describedEntities(value, name));
}

function fitting(description: Attributes): EntitySpec[] {
  const { group, integration, state, area, device } = description;
  if (isEntityId(group)) return groupWithMembers(group);
  const listed = Object.entries(isMapping(description.attributes) ? description.attributes : {});
  const attributes = Object.fromEntries(listed.filter(([, value]) => isLiteral(value)));
  const topic = [integration, device, attributes.device_class].find(isLiteral);
  const pattern = description.entity_id ?? (topic && `*_${slugOf(topic)}`);
  if (typeof pattern !== 'string' || !/[*/]/.test(pattern)) return [];
  const domain = isLiteral(description.domain) ? description.domain : 'sensor';
  return ROOMS.flatMap((room) => {
    const id = idLike(pattern, domain, slugOf(room));
    if (!isEntityId(id) || !(domainOf(id) in deviceKinds)) return [];
    return describeEntity(id, {
      attributes,
      ...(isLiteral(area) && { area }),
      ...(isLiteral(device) && { device }),
      ...(isLiteral(integration) && { platform: integration }),
      ...(isLiteral(state) && { state }),
    });
  });
}

/** For a glob, or for a regular expression that is no more than one. */
function idLike(pattern: string, domain: string, filler: string): string {
  const glob = pattern.startsWith('/') ? pattern.replace(/\.[*+]/g, '*').replace(/[/^$\\]/g, '') : pattern;
  const whole = glob.includes('.') ? glob.replace(/^\*\./, `${domain}.`) : `${domain}.${glob}`;
  return whole.replace(/\*+/, filler).replace(/\*/g, '');
}

export function groupWithMembers(id: string): EntitySpec[] {
  const domain =
    domainOf(id) === 'group' ? (bestMatch(`_${objectIdOf(id)}_`, MEMBER_DOMAINS) ?? 'switch') : domainOf(id);
  const members = ROOMS.map((room) => describeEntity(id.replace(/^\w+\./, `${domain}.${slugOf(room)}_`)));
  return [...members, describeEntity(id, { attributes: { entity_id: members.map((member) => member.id) } })];
}
