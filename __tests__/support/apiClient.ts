import type { SessionResponse } from '@trivet/domain';

export type ApiResponse = {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, otherwise a Buffer. */
  body: any;
};

type RequestHeaders = Record<string, string>;
type SendRequest = (
  method: string,
  path: string,
  body?: unknown,
  headers?: RequestHeaders,
) => Promise<ApiResponse>;

function buildClient(sendRequest: SendRequest) {
  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    /** A Buffer is sent as it is, and any other `body` as JSON. */
    post: (path: string, body?: unknown, headers?: RequestHeaders) =>
      sendRequest('POST', path, body, headers),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type ApiClient = ReturnType<typeof buildClient>;
export type SessionClient = ApiClient & SessionResponse;

/** Returns the body of a response that has `expectedStatus`, and throws for any other. */
export function requireStatus(response: ApiResponse, expectedStatus: number) {
  if (response.status !== expectedStatus) {
    throw new Error(
      `Expected status ${expectedStatus}, received ${response.status}: ${JSON.stringify(response.body)}`,
    );
  }
  return response.body;
}

export function createApiClient(url: string, accessToken?: string): ApiClient {
  return buildClient(async (method, path, body, headers) => {
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      redirect: 'manual',
      headers: {
        'Content-Type': 'application/json',
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
      body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
    });
    const content = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(content.toString()) : content,
    };
  });
}

/** Refreshes on a 401 as the app does, so that a test can advance the clock freely. */
export function createSessionClient(
  url: string,
  session: SessionResponse,
): SessionClient {
  const sendWithToken: SendRequest = (...request) =>
    createApiClient(url, client.accessToken).sendRequest(...request);

  const client: SessionClient = {
    ...session,
    ...buildClient(async (...request) => {
      const response = await sendWithToken(...request);
      if (response.status !== 401) {
        return response;
      }
      const refreshResponse = await createApiClient(url).post('/auth/refresh', {
        refreshToken: client.refreshToken,
      });
      Object.assign(client, requireStatus(refreshResponse, 200));
      return sendWithToken(...request);
    }),
  };
  return client;
}
