import type { CardContext, RawConfig } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import { followedOptions } from '@/cards/core/declared-options';
import { flagField, isRecord, listField, rawField, recordField, textField } from '@/cards/core/fields';
import { SLIDER_CHOICES, sliderOf, sliderSchema } from '@/cards/custom/shared/entity-slider';
import type { ControlModel } from '@/cards/kit/controls/model';
import { subjectOf, type Subject } from '@/cards/kit/controls/subject';
import type { FlowItem } from '@/cards/kit/layout/flow';
import { stateText } from '@/entities/state-text';
import { capitalised } from '@/entities/words';
import * as v from '@/libraries/valibot';
import type { Color } from '@/scene/nodes';
import { bubbleAction } from './action';
import { isLit, litColor, washed } from './colors';
import { detailsOf } from './details';
import { faceOf, faceSchema } from './face';
import { capsuleItem, controlItem } from './items';
import { SELECT_CHOICES, selectOf } from './selects';
import { keysOf } from './upstream';

const schema = v.object({
  ...faceSchema.entries,
  ...sliderSchema.entries,
  sub_button_type: textField,
  select_attribute: textField,
  show_background: flagField,
  state_background: flagField,
  light_background: flagField,
  fill_width: flagField,
  always_visible: flagField,
  show_button_info: flagField,
  visibility: rawField,
  hide_when_parent_unavailable: flagField,
});

const OPTIONS = {
  followed: keysOf(schema.entries),
  choices: { ...SLIDER_CHOICES, ...SELECT_CHOICES, sub_button_type: 'default slider select' },
};

type Config = v.InferOutput<typeof schema>;

export interface ItemRow {
  items: FlowItem[];
  alignment?: string;
}

export interface SubButtons {
  /** Beside the name. */
  main: FlowItem[];
  bottom: ItemRow[];
}

interface Host {
  context: CardContext;
  entityId: string | undefined;
  /** The ground of a sub-button that is not lit. */
  fill: Color;
}

const records = (value: unknown): RawConfig[] =>
  (v.parse(listField(recordField), value) ?? []).filter(isRecord);

/** A plain list is the main section. An entry of either section is a sub-button or a `group` of them. */
export function subButtonsOf(config: unknown, host: Host): SubButtons {
  const sections = isRecord(config) ? config : { main: config };
  const itemsOf = (entry: RawConfig, fills: boolean): FlowItem[] =>
    records(entry.group ?? entry).flatMap((each) =>
      subButton(v.parse(schema, followedOptions(OPTIONS, each)), host, fills),
    );
  const groups = records(sections.bottom).map((entry): ItemRow => {
    const alignment = v.parse(textField, entry.justify_content) ?? 'fill';
    return { items: itemsOf(entry, alignment === 'fill'), alignment };
  });
  const inline = {
    items: groups.flatMap((group) => group.items),
    alignment: groups.length > 1 ? 'justify' : groups[0]?.alignment,
  };
  return {
    main: records(sections.main).flatMap((entry) => itemsOf(entry, false)),
    bottom: sections.bottom_layout === 'rows' ? groups : [inline],
  };
}

function typeOf(config: Config, entityId: string = ''): string {
  const selects = config.select_attribute || /^(input_)?select\./.test(entityId);
  return config.sub_button_type ?? (selects ? 'select' : 'default');
}

function controlOf(subject: Subject, type: string, config: Config): ControlModel | undefined {
  // The shared slider fills from the left only, where a tap at the usual place would send the opposite.
  const isLeftToServer = config.read_only_slider || config.slider_fill_orientation === 'right';
  if (type === 'slider') return isLeftToServer ? undefined : sliderOf(subject, config);
  return type === 'select' ? selectOf(subject, config.select_attribute) : undefined;
}

/** In the card's own conditions, `not` holds only while none of its conditions does. */
function withStrictNot(conditions: unknown): RawConfig[] {
  return records(conditions).map((each) => {
    if (!each.conditions) return each;
    const inner = withStrictNot(each.conditions);
    return {
      ...each,
      conditions: each.condition === 'not' ? [{ condition: 'or', conditions: inner }] : inner,
    };
  });
}

function subButton(config: Config, { context, entityId: parentId, fill }: Host, fills: boolean): FlowItem[] {
  const { theme, home } = context;
  const entityId = config.entity || parentId;
  if (!conditionsMet(withStrictNot(config.visibility), context, entityId, 'frontend')) return [];
  if (config.hide_when_parent_unavailable && home.state(parentId ?? '')?.state === 'unavailable') return [];
  const { entity, name, icon } = faceOf(context, { ...config, entity: entityId });
  const details = detailsOf(context, entity, config, name);
  const color = entity && litColor(theme, entity, config.light_background === false);
  const subject = entity && subjectOf(context, entity, name);
  const type = typeOf(config, entityId);
  const model = subject && controlOf(subject, type, config);
  const control = subject && model ? [controlItem(subject, model, color)] : [];
  const label = capitalised([config.show_name && name, details].filter(Boolean).join(' · '));
  const isBareSlider = type === 'slider' && config.always_visible && !config.show_button_info;
  if (model ? !label || isBareSlider : !label && !icon) return control;

  const showsLit = entity && color && config.state_background !== false && isLit(entity);
  const spoken = { entityId, name, state: details || (entity && stateText(context, entity)) };
  // A tap on a select or a slider opens it, whatever its `tap_action` says.
  const actions = type === 'select' || type === 'slider' ? undefined : config;
  return [
    capsuleItem(theme, {
      icon,
      label,
      fill: config.show_background === false ? undefined : showsLit ? washed(theme, color) : fill,
      // The outline tells a lit sub-button from a card that is lit in the same colour.
      border: entity && home.isPending(entity.entityId) ? theme.secondaryText : showsLit ? color : undefined,
      grows: config.fill_width ?? fills,
      control: bubbleAction(context, actions, entity ? 'more-info' : 'none', spoken),
    }),
    ...control,
  ];
}
