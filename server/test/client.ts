import { API_BASE } from '@fruit-auction/contract';

/** Calls the API over HTTP. `send` returns any reply; the verbs return the body and insist on 2xx. */
export function apiClient(url: string, accessToken?: () => Promise<string>) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + API_BASE + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${await accessToken()}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: hasJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }

  const succeed =
    (method: string, defaultBody?: object) =>
    async (path: string, body: unknown = defaultBody, headers = {}) => {
      const reply = await send(method, path, body, headers);
      if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${reply.bytes}`);
      return reply.body;
    };

  return {
    send,
    get: succeed('GET'),
    post: succeed('POST', {}),
    put: succeed('PUT', {}),
    patch: succeed('PATCH', {}),
    delete: succeed('DELETE'),
  };
}
