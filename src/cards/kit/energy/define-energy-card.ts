import { defineCard, type Card, type CardContext, type CardKind } from '@/cards/core/card';
import { textField } from '@/cards/core/fields';
import { actionControl, type Control } from '@/entities/actions';
import * as v from '@/libraries/valibot';
import { energySetup } from '@/snapshot/resources/energy';
import { emptyText, withCaveat } from '../series/empty-text';
import { noticeCard } from '../text/notice';
import { energyDay, type EnergyDay } from './model/energy-day';

export const titled = v.object({ title: textField });

/** A card of the day's energy. A notice stands in until all that it read is there, so no total is partial. */
export function defineEnergyCard<Config extends { title?: string }>(
  schema: v.Schema<Config>,
  resolve: (config: Config, context: CardContext, day: EnergyDay) => Card | null,
): CardKind {
  return defineCard(schema, (config, context) => {
    const { home, locale } = context;
    const notice = (detail: string, title: string = config.title || locale.t('energy.energy')): Card =>
      noticeCard(context, { icon: 'lightning-bolt-outline', title, detail });
    const setup = home.read(energySetup);
    const isUnset = setup
      ? [setup.meters, setup.rates, ...Object.values(setup.devices)].flat().length === 0
      : ['not_found', 'unknown_command'].includes(home.failure(energySetup)?.code ?? '');
    if (isUnset) return notice(locale.t('energy.setUpOnServer'), locale.t('energy.notSetUp'));
    if (!setup) return notice(emptyText(context, [energySetup]));
    const day = energyDay(context, setup);
    const card = resolve(config, context, day);
    if (day.lacking.length > 0) return { ...notice(emptyText(context, day.lacking)), grid: card?.grid };
    return card && withCaveat(context, day.needed, card);
  });
}

/** Opens the view on the server, where other days can be chosen. */
export function openControl(context: CardContext, name: string | undefined): Control | undefined {
  return actionControl(context, undefined, undefined, name || context.locale.t('energy.energy'));
}
