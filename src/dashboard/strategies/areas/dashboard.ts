import { areaRegistry } from '@/snapshot/resources/registries';
import { areaPath } from '../configs';
import { arranged } from '../ordering';
import { defineStrategy, type Strategy } from '../strategy';
import { areasOptions } from './options';

export const areasDashboard: Strategy = defineStrategy(areasOptions, (options, { home, locale }) => ({
  views: [
    {
      title: locale.t('generated.page.home'),
      icon: 'mdi:home',
      path: 'home',
      strategy: { ...options, type: 'areas-overview' },
    },
    ...arranged(home.read(areaRegistry) ?? [], options.areas_display).map(({ id, name }) => ({
      title: name,
      path: areaPath(id),
      subview: true,
      strategy: { type: 'area', area: id, groups_options: options.areas_options?.[id]?.groups_options },
    })),
  ],
}));
