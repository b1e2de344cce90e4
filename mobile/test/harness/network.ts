import { once } from 'node:events';
import { createServer, request as sendHttpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { act } from '@testing-library/react-native';
import { server } from './server';

// The app reaches the server through this proxy, which records its requests and injects faults.
// A request is named by its method and path, as in 'GET /parcels'.

let requests = [];
let faults = [];
let isOnline = true;
const connectivityListeners = new Set();

function takeFault(name) {
  const index = faults.findIndex((fault) => fault.name === name);
  return index === -1 ? {} : faults.splice(index, 1)[0];
}

async function forwardRequest({ url, method, headers }, body) {
  const upstreamRequest = sendHttpRequest((await server.getUrl()) + url, { method, headers, agent: false }).end(body);
  const [response] = await once(upstreamRequest, 'response');
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

async function handleRequest(request, response) {
  const name = `${request.method} ${request.url.split('?')[0]}`;
  const { failure, hold } = takeFault(name);
  const body = await buffer(request);
  requests.push({ name, url: request.url, headers: request.headers, body: body.length > 0 ? JSON.parse(body) : null });

  if (failure === 'network') {
    return response.destroy();
  }
  if (typeof failure === 'number') {
    return response.writeHead(failure).end();
  }
  const upstream = await forwardRequest(request, body);
  await hold?.();
  if (failure === 'lost-response') {
    return response.destroy();
  }
  response.writeHead(upstream.status, upstream.headers).end(upstream.body);
}

const proxy = createServer((request, response) => handleRequest(request, response).catch(() => response.destroy()));

beforeAll(() => once(proxy.listen(0, '127.0.0.1'), 'listening'));

beforeEach(() => {
  requests = [];
  faults = [];
  isOnline = true;
});

afterAll(() => {
  proxy.close();
});

export function getProxyUrl() {
  return `http://127.0.0.1:${proxy.address().port}`;
}

export function closeAppConnections() {
  proxy.closeAllConnections();
}

export const fakeConnectivity = {
  subscribe(listener) {
    connectivityListeners.add(listener);
    listener(isOnline);
    return () => connectivityListeners.delete(listener);
  },
};

function setOnline(value) {
  isOnline = value;
  act(() => connectivityListeners.forEach((listener) => listener(value)));
}

export const network = {
  goOffline: () => setOnline(false),
  goOnline: () => setOnline(true),

  listRequests: (name) => requests.filter((request) => request.name === name),

  /** `failure` is a status code, 'network' (never reaches the server) or 'lost-response' (the server handles it). */
  failNextRequest(name, failure = 500) {
    faults.push({ name, failure });
  },

  /** The server handles the request, which resolves `handled`. The app gets the response on `release()`. */
  holdNextResponse(name) {
    let sendResponse;
    const released = new Promise((resolve) => (sendResponse = resolve));
    const handled = new Promise((resolve) => {
      faults.push({
        name,
        hold() {
          resolve();
          return released;
        },
      });
    });

    async function release() {
      sendResponse();
      // The response is already in the app's socket, so the app has read it by the end of a call to the other process.
      await server.queryRows('select 1');
    }

    return { handled, release };
  },
};
