import type { Faults } from '../../tools/demo-server';

const STEPS = [
  'upgrade',
  'greeting',
  'auth',
  'supported_features',
  'get_config',
  'subscribe_entities',
  'lovelace/config',
];

const UNREACHABLE = 'Can’t reach the server';
const UNREADABLE = 'The server’s reply is unreadable';
const LOGIN_PAGE = 'A login page is in the way';
const NOT_HOME_ASSISTANT = 'This is not Home Assistant';

type Case = [name: string, faults: Faults, cause: string];

const frame = (text: string | Uint8Array, at: string = 'get_config'): Faults => ({
  badFrames: { at, frames: [text] },
});
const refusal = (type: string, code: string): Faults => ({ fail: { [type]: { code, message: 'No.' } } });

export const STARTING: Faults = {
  rewrite: (text) => [
    text
      .replace('"state":"RUNNING"', '"state":"NOT_RUNNING"')
      .replaceAll(/"s":"[^"]*"/g, '"s":"unavailable"'),
  ],
};

/** The faults under which no refresh can succeed, with the cause that the widget names. */
export const OUTAGES: Case[] = [
  ['a refused connection', { refuse: true }, UNREACHABLE],
  ...STEPS.map((step): Case => [`a drop at ${step}`, { dropAt: step }, UNREACHABLE]),
  ...STEPS.filter((step) => step !== 'supported_features').map((step): Case => [
    `silence at ${step}`,
    { hangAt: step },
    UNREACHABLE,
  ]),
  ['a half-open connection', { rewrite: (text) => (text.includes('"auth_') ? [text] : []) }, UNREACHABLE],
  ['a drop in the middle of a reply', { breakOff: { within: '"result"', then: 'drop' } }, UNREACHABLE],
  ['silence in the middle of a reply', { breakOff: { within: '"result"', then: 'hang' } }, UNREACHABLE],
  ['frames that come too late', { delayMs: 10_500 }, UNREACHABLE],
  ['a frame that is not JSON', frame('<html>'), UNREADABLE],
  ['a frame of null', frame('null'), UNREADABLE],
  ['a list that holds null', frame('[null]'), UNREADABLE],
  ['a binary frame', frame(new Uint8Array([0, 255])), UNREADABLE],
  [
    'replies that are cut short',
    { rewrite: (text) => [text.includes('"auth_') ? text : text.slice(0, -2)] },
    UNREADABLE,
  ],
  ['a malformed greeting', frame('null', 'greeting'), NOT_HOME_ASSISTANT],
  ['a malformed verdict on the token', frame('{"type":', 'auth'), NOT_HOME_ASSISTANT],
  ['a proxy’s 502', { httpReply: { status: 502, body: 'Bad Gateway' } }, UNREACHABLE],
  ['a proxy’s redirect', { httpReply: { status: 302, headers: { Location: '/login' } } }, LOGIN_PAGE],
  ['a proxy’s login page', { httpReply: { status: 200, body: '<input type="password">' } }, LOGIN_PAGE],
  ['a proxy’s 401', { httpReply: { status: 401 } }, LOGIN_PAGE],
  ['another web site', { httpReply: { status: 200, body: 'It works!' } }, NOT_HOME_ASSISTANT],
  ['a ban', { httpReply: { status: 403, body: '403: Forbidden' } }, 'The server has blocked this phone'],
  ['a server that is starting', STARTING, 'Home Assistant is starting'],
  [
    'a dashboard that the server cannot load',
    refusal('lovelace/config', 'error'),
    'The server refused the request',
  ],
  [
    'a dashboard that the user may not see',
    refusal('lovelace/config', 'unauthorized'),
    'This user lacks permission',
  ],
  [
    'states that the user may not see',
    refusal('subscribe_entities', 'unauthorized'),
    'This user lacks permission',
  ],
];

/** The faults that a refresh must get through. */
export const NUISANCES: [name: string, faults: Faults][] = [
  ['slow frames', { delayMs: 2000 }],
  [
    'a frame for each message, in reverse',
    {
      rewrite: (text) =>
        [JSON.parse(text)]
          .flat()
          .reverse()
          .map((each) => JSON.stringify(each)),
    },
  ],
  ['every reply twice', { rewrite: (text) => (text.includes('"auth_') ? [text] : [text, text]) }],
  ['a late reply to nothing', frame('{"id":900,"type":"result","success":true,"result":{}}')],
  ['an event of no subscription', frame('{"id":900,"type":"event","event":{}}')],
  ['a message of an unknown kind', frame('[7,"text",{"type":"news"}]')],
  ['no answer to the request for coalescing', { hangAt: 'supported_features' }],
  ['no registry entries by id', refusal('config/entity_registry/get_entries', 'unknown_command')],
  ['no server configuration', refusal('get_config', 'unauthorized')],
];
