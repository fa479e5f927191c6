import {once} from 'node:events';
import {createServer} from 'node:http';
import axios from 'axios';

import {startStandInHub} from '../../dev/hub/startStandInHub';
import {createAxiosHubClient} from '../../src/api/createAxiosHubClient';

const UNREACHABLE = {isOk: false, errorCode: 'unreachable', httpStatus: null};

function postPing(
  url,
  options = {},
  axiosInstance = axios.create({proxy: false}),
) {
  return createAxiosHubClient(axiosInstance).postRequest({
    url,
    body: {type: 'ping'},
    timeoutMs: 60_000,
    ...options,
  });
}

describe('the axios client against the stand-in hub', () => {
  let hub;
  beforeEach(async () => {
    hub = await startStandInHub();
  });
  afterEach(() => hub.close());

  it('posts the body as JSON', async () => {
    const body = {version: 1, sentAt: '2027-01-09T09:30:00+01:00', values: []};

    await postPing(hub.syncUrl, {body});

    expect(hub.requests).toMatchObject([{body}]);
  });

  it.each([
    ['200', {isOk: true, httpStatus: 200}],
    ['404', {isOk: false, errorCode: 'notRecognised', httpStatus: 404}],
    ['500', {isOk: false, errorCode: 'hubError', httpStatus: 500}],
  ])('reports mode %s as %j', async (mode, expected) => {
    hub.setMode(mode);

    expect(await postPing(hub.syncUrl)).toStrictEqual(expected);
  });

  it('reports a wrong token as not recognised', async () => {
    expect(await postPing(`${hub.syncUrl}0`)).toMatchObject({
      errorCode: 'notRecognised',
    });
  });

  it('ends a hanging request at its timeout', async () => {
    hub.setMode('hang');

    expect(await postPing(hub.syncUrl, {timeoutMs: 1})).toStrictEqual(
      UNREACHABLE,
    );
  });

  it('ends a hanging request when its signal is aborted', async () => {
    const abortController = new AbortController();
    hub.setMode('hang');
    hub.onRequest(() => abortController.abort());

    expect(
      await postPing(hub.syncUrl, {signal: abortController.signal}),
    ).toStrictEqual(UNREACHABLE);
  });

  it('sends nothing if the signal is already aborted', async () => {
    await postPing(hub.syncUrl, {signal: AbortSignal.abort()});

    expect(hub.requests).toEqual([]);
  });
});

describe('the axios client against other responses', () => {
  let server;
  afterEach(() => {
    server.close();
    server.closeAllConnections();
  });

  async function startServer(handleRequest) {
    server = createServer(handleRequest);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${server.address().port}/sync`;
  }

  it.each([
    {httpStatus: 401, text: '', errorCode: 'notRecognised'},
    {httpStatus: 403, text: '', errorCode: 'notRecognised'},
    {httpStatus: 409, text: '', errorCode: 'rejected'},
    {httpStatus: 503, text: '<html>', errorCode: 'hubError'},
    {
      httpStatus: 500,
      text: '{"error":"unknown_sync_token"}',
      errorCode: 'notRecognised',
    },
    {httpStatus: 302, text: '', errorCode: 'redirect'},
  ])(
    'reports status $httpStatus with body "$text" as $errorCode',
    async ({httpStatus, text, errorCode}) => {
      const url = await startServer((_request, response) =>
        response.writeHead(httpStatus, {Location: '/login'}).end(text),
      );

      expect(await postPing(url)).toStrictEqual({
        isOk: false,
        errorCode,
        httpStatus,
      });
    },
  );

  it('accepts a 2xx without a body', async () => {
    const url = await startServer((_request, response) =>
      response.writeHead(204).end(),
    );

    expect(await postPing(url)).toStrictEqual({isOk: true, httpStatus: 204});
  });

  it('reports a connection reset without the URL', async () => {
    const url = await startServer(request => request.socket.destroy());

    expect(await postPing(url)).toStrictEqual(UNREACHABLE);
  });
});

describe("the axios client on React Native's XMLHttpRequest, which follows redirects", () => {
  function createInstanceEndingAt(responseURL) {
    return axios.create({
      adapter: async config => ({
        config,
        status: 200,
        data: '',
        headers: {},
        request: {responseURL},
      }),
    });
  }

  it('reports a 200 from another URL as a redirect', async () => {
    const axiosInstance = createInstanceEndingAt('https://homey.example/login');

    expect(
      await postPing('https://homey.example/sync/1', {}, axiosInstance),
    ).toMatchObject({errorCode: 'redirect'});
  });

  it('accepts another spelling of the same URL', async () => {
    const axiosInstance = createInstanceEndingAt(
      'https://HOMEY.example:443/sync/1',
    );

    expect(
      await postPing('https://homey.example/sync/1#top', {}, axiosInstance),
    ).toMatchObject({isOk: true});
  });
});
