import { lookUp } from '@/entities/lookup';
import { isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { CardContext, CardKind, RawConfig } from '../card';
import { isRecord, recordField, textField } from '../fields';
import { vacuumCard } from './vacuums';

/** By the card's names for its buttons. */
const USUAL_SERVICES = {
  start: 'start',
  pause: 'pause',
  stop: 'stop',
  locate: 'locate',
  return: 'return_to_base',
};
const SWITCHED = { start: 'vacuum.turn_on', pause: 'vacuum.stop', stop: 'vacuum.turn_off' };
const VENDOR_SERVICES = { deebot: SWITCHED, deebot_slim: SWITCHED, ecovacs: SWITCHED };
/** These report the wear of their parts as it is shown. Any other vendor counts as xiaomi. */
const PLAIN_VENDORS = ['xiaomi_mi', 'valetudo', 'roomba', 'robovac', 'ecovacs', 'deebot_slim', 'neato'];
const WEARING_PARTS = ['main_brush', 'side_brush', 'filter', 'sensor'];

/** xiaomi-vacuum-card, as the config of a vacuum-card. */
export const xiaomiVacuumCard: CardKind = (config, context) => {
  const { entity, name } = config;
  const own = v.parse(recordField, config.buttons) ?? {};
  const ofVendor = lookUp<Record<string, string>>(VENDOR_SERVICES, String(config.vendor));
  const actions: RawConfig = {};
  const shortcuts: RawConfig[] = [];
  for (const key of new Set([...Object.keys(USUAL_SERVICES), ...Object.keys(own)])) {
    const button = v.parse(recordField, own[key]) ?? {};
    const { service = lookUp(ofVendor, key), service_data = { entity_id: entity }, label, icon } = button;
    const call = service ? { service, service_data, name: label, icon } : undefined;
    const isHidden = own[key] === false || button.show === false;
    const usual = lookUp(USUAL_SERVICES, key);
    if (usual) actions[usual] = !isHidden && call;
    else if (call && !isHidden) shortcuts.push(call);
  }
  return vacuumCard(
    {
      entity,
      name,
      show_toolbar: config.buttons !== false,
      actions: { ...actions, resume: actions.start },
      shortcuts,
      stats: { default: statsOf(context, config) },
    },
    context,
  );
};

/** A key names a sensor of the vacuum's, or else one of its attributes. */
function statsOf({ home }: CardContext, { entity, vendor, state, attributes }: RawConfig): RawConfig[] {
  const listed = [state, attributes].flatMap((group) => Object.entries(v.parse(recordField, group) ?? {}));
  return listed.flatMap(([part, stat]) => {
    if (!isRecord(stat) || !stat.key) return [];
    const sensor = `${String(entity).replace(/^vacuum\./, 'sensor.')}_${String(stat.key)}`;
    const source = isEntityId(sensor) && home.state(sensor) ? { entity_id: sensor } : { attribute: stat.key };
    const wears = WEARING_PARTS.includes(part);
    const isConverted = wears && !PLAIN_VENDORS.includes(String(vendor));
    return {
      ...source,
      subtitle: stat.label,
      unit: v.parse(textField, stat.unit)?.trim() ?? (wears ? 'h' : undefined),
      wholes_of: isConverted ? (vendor === 'deebot' ? 100 : 3600) : undefined,
    };
  });
}
