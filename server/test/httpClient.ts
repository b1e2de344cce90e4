import axios from 'axios';

function parseBody({ headers, data }) {
  const contentType = headers['content-type'] ?? '';
  if (contentType.includes('json')) {
    return JSON.parse(data.toString());
  }
  return contentType.startsWith('text/') ? data.toString() : data;
}

/** Each method resolves to `{status, headers, body}` for any status. A Buffer is sent as it is. */
export function createHttpClient(options) {
  const instance = axios.create({
    ...options,
    responseType: 'arraybuffer',
    validateStatus: null,
    maxRedirects: 0,
    proxy: false,
  });

  async function request(method, url, data, headers) {
    const response = await instance.request({ method, url, data, headers });
    return { status: response.status, headers: response.headers, body: parseBody(response) };
  }

  return {
    request,
    get: (url, headers = {}) => request('GET', url, undefined, headers),
    post: (url, data, headers = {}) => request('POST', url, data, headers),
    put: (url, data, headers = {}) => request('PUT', url, data, headers),
    patch: (url, data, headers = {}) => request('PATCH', url, data, headers),
    delete: (url, headers = {}) => request('DELETE', url, undefined, headers),
    withToken: (token) =>
      createHttpClient({ ...options, headers: { ...options.headers, Authorization: `Bearer ${token}` } }),
  };
}
