import { expect, test } from 'vitest';
import { onBothServers } from './servers';

onBothServers((server) => {
  const { thermometer, select } = server.ids;
  const modes = ['Day', 'Evening', 'Night', 'Home', 'Away', 'Holiday', 'Guests'];
  const judge = (condition) => server.firstEvent({ type: 'subscribe_condition', condition });

  test.each([
    [{ condition: 'template', value_template: '{{ 1 < 2 }}' }, true],
    [{ condition: 'template', value_template: '{{ 1 > 2 }}' }, false],
    [{ condition: 'state', entity_id: [select], state: modes }, true],
    [{ condition: 'state', entity_id: select, state: modes, for: { days: 4000 } }, false],
    [{ condition: 'state', entity_id: [select, thermometer], state: modes }, false],
    [{ condition: 'state', entity_id: [select, thermometer], state: modes, match: 'any' }, true],
    [{ condition: 'numeric_state', entity_id: [thermometer], above: 0, below: 99 }, true],
    [
      {
        condition: 'numeric_state',
        entity_id: thermometer,
        above: 0,
        value_template: '{{ 0 - state.state | float }}',
      },
      false,
    ],
  ])('%j is %s', async (condition, result) => {
    expect(await judge(condition)).toEqual({ result });
  });

  test('a condition on an entity that does not exist has an error for its outcome', async () => {
    const outcome = await judge({ condition: 'state', entity_id: 'light.nowhere', state: 'on' });
    expect(outcome).toEqual({ error: expect.stringContaining('light.nowhere') });
  });
});
