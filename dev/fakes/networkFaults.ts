import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

/** Handles one request. `send` delivers it to the server. */
export type NetworkFault = (
  config: InternalAxiosRequestConfig,
  send: AxiosAdapter,
) => Promise<AxiosResponse>;

export const dropRequest: NetworkFault = async config => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
};

/** The server handles the request, but the device receives no response. */
export const dropResponse: NetworkFault = async (config, send) => {
  await Promise.allSettled([send(config)]);
  return dropRequest(config, send);
};

/** The server receives the request twice; the device gets the second response. */
export const duplicateRequest: NetworkFault = async (config, send) => {
  await Promise.allSettled([send(config)]);
  return send(config);
};

/** Fails at once with the error of an elapsed timeout. */
export const timeOutRequest: NetworkFault = async config => {
  const message = `timeout of ${config.timeout}ms exceeded`;
  throw new AxiosError(message, AxiosError.ECONNABORTED, config, {});
};

/** Neither delivers nor fails until the request is aborted. */
export const stallRequest: NetworkFault = config =>
  new Promise((_resolve, reject) =>
    config.signal?.addEventListener?.('abort', () =>
      reject(new CanceledError()),
    ),
  );

export function delayRequest(delayMs: number): NetworkFault {
  return async (config, send) => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return send(config);
  };
}

function respondWith(
  status: number,
  contentType: string,
  data: string,
): NetworkFault {
  return async config => {
    const headers = { 'content-type': contentType };
    const response = { status, statusText: '', headers, data, config };
    if (config.validateStatus?.(status) === false) {
      const message = `Request failed with status code ${status}`;
      const code = AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(message, code, config, {}, response);
    }
    return response;
  };
}

/** Responds as a captive portal or a proxy does, without reaching the server. */
export function respondWithHtml(status: number): NetworkFault {
  return respondWith(
    status,
    'text/html; charset=utf-8',
    '<!doctype html><title>School Wi-Fi</title><h1>Please log in</h1>',
  );
}

/** Responds with `body`, without reaching the server. */
export function respondWithJson(status: number, body: unknown): NetworkFault {
  return respondWith(status, 'application/json', JSON.stringify(body));
}

/** Responds with an error in the API's own format, without reaching the server. */
export function respondWithError(status: number, code: string): NetworkFault {
  return respondWithJson(status, { error: { code, message: code } });
}
