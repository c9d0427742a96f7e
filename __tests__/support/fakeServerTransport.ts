import axios, { AxiosError, CanceledError } from 'axios';

const handlersByBaseUrl = new Map();
const pendingTimers = new Set();
let connectionCount = 0;

function decodeBody(data) {
  if (typeof data === 'string') {
    return JSON.parse(data);
  }
  return data?.byteLength === undefined ? data : new Uint8Array(data);
}

function encodeBody(body, responseType) {
  if (body instanceof Uint8Array) {
    return body.slice().buffer;
  }
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return responseType === 'arraybuffer' ? new TextEncoder().encode(text).buffer : text;
}

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Honours `timeout` and `signal` as the XMLHttpRequest adapter does. */
async function sendRequest(config) {
  const handleRequest = handlersByBaseUrl.get(config.baseURL);
  if (!handleRequest) {
    throw createNetworkError();
  }
  let timer;
  const interruption = new Promise((_, reject) => {
    const timeoutCode = config.transitional.clarifyTimeoutError ? 'ETIMEDOUT' : 'ECONNABORTED';
    timer = setTimeout(() => reject(new AxiosError('timeout', timeoutCode)), config.timeout);
    config.signal?.addEventListener('abort', () => reject(new CanceledError()));
  });
  pendingTimers.add(timer);
  const request = {
    method: config.method.toUpperCase(),
    path: config.url,
    query: config.params ?? {},
    body: decodeBody(config.data),
    accessToken: config.headers.Authorization?.replace('Bearer ', ''),
  };
  try {
    const { status, body } = await Promise.race([handleRequest(request), interruption]);
    return { status, data: encodeBody(body, config.responseType), headers: {}, config };
  } finally {
    clearTimeout(timer);
    pendingTimers.delete(timer);
  }
}

// Every axios instance created after this import inherits the adapter, so no test opens a socket.
axios.defaults.adapter = sendRequest;

afterEach(() => {
  pendingTimers.forEach(clearTimeout);
  pendingTimers.clear();
  handlersByBaseUrl.clear();
});

/** Returns a base URL whose requests reach `handleRequest` until the end of the test. */
export function registerHandler(handleRequest) {
  connectionCount += 1;
  const baseUrl = `http://server-${connectionCount}.test`;
  handlersByBaseUrl.set(baseUrl, handleRequest);
  return baseUrl;
}
