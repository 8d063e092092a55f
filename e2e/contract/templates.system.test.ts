import { expect, test } from 'vitest';
import * as v from '@/libraries/valibot';
import { onBothServers } from './servers';

onBothServers((server) => {
  const { thermometer } = server.ids;
  const render = (template, options = {}) =>
    server.firstEvent({
      type: 'render_template',
      template,
      variables: { entity: thermometer },
      report_errors: true,
      ...options,
    });

  test.each([
    ['{{ 1 + 1 }}', 2],
    ['{{ "007" }}', '007'],
    ['{{ 1 < 2 }}', true],
    ['{{ none }}', null],
    ["{{ [1, 'a', {'b': none}] }}", [1, 'a', { b: null }]],
    ['[a link](x)', '[a link](x)'],
    ["= {{ true }} {{ none }} {{ [1, 'a'] }} {{ 4 / 2 }}", "= True None [1, 'a'] 2.0"],
    [
      "{{ '21.44' | float | round(1) }} {{ 21.6 | round }} {{ '21' | float }} {{ '3.9' | int }}",
      '21.4 22 21.0 3',
    ],
    ["{{ 'x' | float(0) }}/{{ 'x' | int(default=5) }}/{{ nothing | default('d') }}", '0/5/d'],
    ["{{ '%.1f %s' | format(2.26, 'kW') }} {{ '*' * 3 }}", '2.3 kW ***'],
    ["{{ 'a_b' | replace('_', ' ') | title }} {{ 'ab12' | regex_replace('[0-9]+', '!') }}", 'A B ab!'],
    ["{{ iif(1 > 2, 'yes', 'no') ~ 1.0 }}", 'no1.0'],
    [
      "{{ [3, 1, 2] | sort | join('-') }} {{ [3, 1] | max }} {{ ['1', '2'] | map('int') | sum }}",
      '1-2-3 3 3',
    ],
    ['{% set n = namespace(v=0) %}{% for i in range(4) %}{% set n.v = n.v + i %}{% endfor %}{{ n.v }}', 6],
    ['a\n{% if true %}\nb\n{%- endif %}\nc', 'a\n\nb\nc'],
    [
      "{{ states('light.missing') }} {{ state_attr('light.missing', 'x') }} {{ states.light.missing }}",
      'unknown None None',
    ],
    ['{{ is_state(entity, states(entity)) and has_value(entity) and states(entity) | is_number }}', true],
    [
      "{{ state_attr(entity, 'unit_of_measurement') }} {{ states[entity].attributes.device_class }}",
      '°C temperature',
    ],
    [
      '{{ states.sensor.living_room_temperature.name }} in {{ area_name(entity) }}',
      'Living room temperature in Living room',
    ],
    [
      "{{ states.sun | selectattr('state', 'search', 'horizon') | map(attribute='entity_id') | list }}",
      ['sun.sun'],
    ],
    ['{{ relative_time(now() - timedelta(hours=3)) }}', '3 hours'],
    [
      "{{ (today_at('10:30') - today_at('08:00')).total_seconds() }} {{ today_at('09:05').strftime('%H:%M') }}",
      '9000.0 09:05',
    ],
    [
      "{{ as_timestamp('2026-03-01T12:00:00+00:00') | timestamp_custom('%d %b %Y %H:%M', false) }}",
      '01 Mar 2026 12:00',
    ],
    ['{{ now() > states.sun.sun.last_changed - timedelta(seconds=1) }}', true],
    [
      "{{ 'abc' is match('a') }} {{ 'x' is not in ['x'] }} {{ 6 is divisibleby 3 }} {{ entity is has_value }}",
      'True False True True',
    ],
    [
      "{{ '{:.1f} {} {:,} {:02d}'.format(2.26, 'a', 1234567, 7) }} {{ '%02d:%s' % (3, 'a') }}",
      '2.3 a 1,234,567 07 03:a',
    ],
    [
      "{{ ', '.join(['a', 'b']) }} {{ '7'.zfill(2) }} {{ 1 < 2 < 3 }} {{ 1 < 5 < 3 }} {{ {1: 'a'}[1] }}",
      'a, b 07 True False a',
    ],
    [
      "{{ 'a1b22' | regex_findall('\\d+') }} {{ 'v12' | regex_findall_index('v(\\d)') }} a\\b",
      "['1', '22'] 1 a\\b",
    ],
    [
      '{% raw %}{{ a }}{% endraw %} {{ 3 | ordinal }} {{ 12 | ordinal }} {{ pi | round(2) }} {{ 100 | log(10) }}',
      '{{ a }} 3rd 12th 3.14 2.0',
    ],
    [
      "{% for key, items in [{'a': 2}, {'a': 1}, {'a': 2}] | groupby('a') %}{{ key }}:{{ items | count }} {% endfor %}{{ [1, 2, 3] | batch(2) | list }}",
      '1:1 2:2 [[1, 2], [3]]',
    ],
    [
      "{{ (strptime('02.03.2026', '%d.%m.%Y').date() - strptime('2026-02-27', '%Y-%m-%d').date()).days }} {{ now().replace(hour=3, minute=4).strftime('%H:%M') }}",
      '3 03:04',
    ],
  ])('%j gives %j', async (template, result) => {
    expect(await render(template)).toMatchObject({ result });
  });

  test('says what a template listens to', async () => {
    const { listeners } = await render('{{ states(entity) }} {{ now() }}');
    expect(listeners).toEqual({ all: false, entities: [thermometer], domains: [], time: true });
  });

  test.each(['{{ 1 + }}', '{{ no_such_function() }}', "{{ 'x' | float }}"])(
    '%j is an error event',
    async (template) => {
      expect(await render(template)).toEqual({ error: expect.any(String), level: 'ERROR' });
    },
  );

  test('an error is silent unless it is asked for', async () => {
    const events = [];
    await server.session.subscribe({ type: 'render_template', template: '{{ 1 + }}' }, v.any(), (event) =>
      events.push(event),
    );
    await render('{{ "a later answer" }}');
    expect(events).toEqual([]);
  });
});
