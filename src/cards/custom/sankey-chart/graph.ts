import { listField, numberField, rawField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import * as v from '@/libraries/valibot';

const nodeFields = {
  type: textField,
  name: rawField,
  entity_id: textField,
  filters: listField(v.object({ multiply: numberField, divide: numberField, offset: numberField })),
  color: rawField,
  attribute: textField,
  unit_of_measurement: textField,
  add_entities: listField(v.string()),
  subtract_entities: listField(v.string()),
};

const named = (each: unknown): unknown => (typeof each === 'string' ? { entity_id: each } : each);
const child = v.preprocess(named, v.object({ entity_id: v.string(), connection_entity_id: textField }));
const sectionEntry = v.preprocess(
  named,
  v.object({ ...nodeFields, entity_id: v.string(), children: listField(child) }),
);
const node = v.object({ ...nodeFields, id: v.string(), section: numberField });
const link = v.object({ source: v.string(), target: v.string(), value: textField });

export const graphFields = {
  nodes: listField(node),
  links: listField(link),
  sections: listField(v.object({ entities: listField(sectionEntry) })),
};

export type SankeyNode = v.InferOutput<typeof node>;
export type SankeyLink = v.InferOutput<typeof link>;

export interface Graph {
  nodes: SankeyNode[];
  links: SankeyLink[];
}

const MOST_LINKS = 200;

/** Before its version 4 the card lists entities in sections, each with its children. */
function fromSections({ sections = [] }: v.InferOutput<v.Mapping<typeof graphFields>>): Graph {
  const entries = sections.flatMap(({ entities = [] }, section) =>
    entities.flatMap((entry) =>
      entry.type === 'passthrough' ? [] : { ...entry, id: entry.entity_id, section },
    ),
  );
  const links = entries.flatMap(({ id, children = [] }) =>
    children.map((each) => ({ source: id, target: each.entity_id, value: each.connection_entity_id })),
  );
  return { nodes: entries, links };
}

/** The nodes and the links that lead forward between them. A passthrough is only a bend in a link. */
export function graphOf(config: v.InferOutput<v.Mapping<typeof graphFields>>): Graph {
  const given = config.nodes ? { nodes: config.nodes, links: config.links ?? [] } : fromSections(config);
  let { links } = given;
  for (const { id } of given.nodes.filter(({ type }) => type === 'passthrough')) {
    const onward = links.filter(({ source }) => source === id);
    if (links.length > MOST_LINKS) break;
    links = links.flatMap((each) =>
      each.target === id ? onward.map(({ target }) => ({ ...each, target })) : each.source === id ? [] : each,
    );
  }
  if (links.length > MOST_LINKS) throw new LeftToServer();
  const nodes = given.nodes.filter(({ type }) => type !== 'passthrough');
  const sections = new Map(nodes.map(({ id, section = 0 }) => [id, section]));
  const sectionOf = (id: string): number => sections.get(id) ?? NaN;
  const forward = links.filter(({ source, target }) => sectionOf(source) < sectionOf(target));
  return { nodes, links: forward.sort((one, other) => sectionOf(one.source) - sectionOf(other.source)) };
}
