import type { Strategy } from './strategy';

/** A dashboard that is nothing but the view of the same strategy. */
export function oneView(page?: 'home' | 'map'): Strategy {
  return (strategy, { locale }) => ({
    views: [{ title: page ? locale.t(`generated.page.${page}`) : strategy.title, strategy }],
  });
}

export const mapView: Strategy = () => ({
  type: 'panel',
  cards: [{ type: 'map', auto_fit: true, show_all: true }],
});

export const iframeView: Strategy = ({ url }) => ({ type: 'panel', cards: [{ type: 'iframe', url }] });
