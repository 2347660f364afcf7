import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {Linking} from 'react-native';

import app from '../../app.json';
import {OnlineService} from '../../lib/services/OnlineService';

jest.mock('react-native', () => ({
  Linking: {openURL: jest.fn(async () => {})},
}));

const UNAVAILABLE = {code: 'online.hintUnavailable'};

let server;
let bodies;

/** The real service, talking to a server on loopback that answers with `reply`. */
async function serviceWith(reply, {isOnline = true, ...settings} = {}) {
  bodies = [];
  server = createServer(async (request, response) => {
    bodies.push(await text(request));
    reply(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const hintAddress = `http://127.0.0.1:${server.address().port}/hint`;
  return new OnlineService(
    {...app.online, hintAddress, ...settings},
    {isOnline: async () => isOnline},
  );
}

// On Node, axios would otherwise go through the machine's proxy.
beforeAll(() => {
  process.env.no_proxy = '127.0.0.1';
});

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  server.close().closeAllConnections();
});

test('a hint comes back, and only the LaTeX went out', async () => {
  const online = await serviceWith((response) =>
    response.end('{"hint": "Factor it."}'),
  );
  expect(await online.hint('x^2-1')).toBe('Factor it.');
  expect(bodies).toEqual(['{"latex":"x^2-1"}']);
});

test.each([
  ['a refusal', (response) => response.writeHead(429).end('{"hint": "No."}')],
  ['a malformed reply', (response) => response.end('{"hint": ')],
  ['a reply of another shape', (response) => response.end('{"hint": 5}')],
  ['a dropped connection', (response) => response.destroy()],
])('%s is an unavailable hint', async (_, reply) => {
  const online = await serviceWith(reply);
  await expect(online.hint('x')).rejects.toMatchObject(UNAVAILABLE);
});

test.each([
  [19999, 'Late.'],
  [20000, UNAVAILABLE.code],
])('a reply after %i ms gives %s', async (delay, expected) => {
  const online = await serviceWith((response) => {
    jest.advanceTimersByTime(delay);
    response.end('{"hint": "Late."}');
  });
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  expect(await online.hint('x').catch(({code}) => code)).toBe(expected);
});

test('as released there is no hint address, and nothing is sent', async () => {
  const online = await serviceWith(jest.fn(), {
    hintAddress: app.online.hintAddress,
  });
  await expect(online.hint('x')).rejects.toMatchObject({
    code: 'online.noHintAddress',
  });
  expect(bodies).toEqual([]);
});

test('offline, neither action starts', async () => {
  const online = await serviceWith(jest.fn(), {isOnline: false});
  await expect(online.hint('x')).rejects.toMatchObject({
    code: 'online.offline',
  });
  await expect(online.search('web', 'x')).rejects.toMatchObject({
    code: 'online.offline',
  });
  expect(bodies).toEqual([]);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each(Object.keys(app.online.searchTargets))(
  'the %s search gets the formula as one value',
  async (target) => {
    const latex = "\\frac{a}{b}&x=1+2 #$' 50%";
    await (await serviceWith(jest.fn())).search(target, latex);
    expect([
      ...new URL(Linking.openURL.mock.lastCall[0]).searchParams.values(),
    ]).toEqual([latex]);
  },
);
