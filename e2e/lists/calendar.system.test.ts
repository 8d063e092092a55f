import { expect, test } from 'vitest';
import { CommandError } from '@/home-assistant/errors';
import { calendarEvents } from '@/snapshot/resources/calendar';
import { signedInTo } from '../contract/servers';

const server = signedInTo('real');

test('where the subscription is unknown, as on older servers, the service gives the events', async () => {
  const session = {
    command: server.session.command,
    firstEvent: () => Promise.reject(new CommandError('unknown_command', 'Unknown command.')),
  };
  const events = await calendarEvents(server.ids.calendar, 38, 38).fetch({ session, now: Date.now() });
  expect(events).toMatchObject([{ summary: 'Future Event', start: expect.stringMatching(/^\d{4}-.*T/) }]);
});
