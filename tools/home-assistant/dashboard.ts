export const TEST_DASHBOARD_PATH = 'widget-test';

const heading = (text: string, options: object = {}): object => ({
  type: 'heading',
  heading: text,
  ...options,
});
const tile = (entity: string, options: object = {}): object => ({ type: 'tile', entity, ...options });

export const TEST_DASHBOARD = {
  views: [
    {
      type: 'sections',
      title: 'Home',
      path: 'home',
      sections: [
        {
          type: 'grid',
          cards: [
            heading('Lights', { icon: 'mdi:lightbulb-group' }),
            tile('light.bed_light'),
            tile('light.ceiling_lights'),
            tile('light.kitchen_lights', { grid_options: { columns: 12 } }),
          ],
        },
        {
          type: 'grid',
          cards: [
            heading('Climate', { badges: [{ type: 'entity', entity: 'sensor.outside_humidity' }] }),
            tile('sensor.precise_temperature'),
            tile('climate.hvac'),
            tile('lock.front_door', { vertical: true, grid_options: { columns: 4 } }),
            tile('cover.hall_window', { vertical: true, grid_options: { columns: 4 } }),
            tile('switch.decorative_lights', { vertical: true, grid_options: { columns: 4 } }),
          ],
        },
      ],
    },
  ],
};
