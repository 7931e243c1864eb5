import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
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

/** The server handles the request, but the device never learns that. */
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

export function delayRequest(delayMs: number): NetworkFault {
  return async (config, send) => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return send(config);
  };
}

/** Delivers the request and withholds its response until `release` resolves. */
export function delayResponseUntil(release: Promise<void>): NetworkFault {
  return (config, send) => send(config).finally(() => release);
}

/** Responds as a captive portal or a proxy does, without reaching the server. */
export function respondWithHtml(status: number): NetworkFault {
  return async config => {
    const response = {
      status,
      statusText: '',
      headers: { 'content-type': 'text/html; charset=utf-8' },
      data: '<!doctype html><title>School Wi-Fi</title><h1>Please log in</h1>',
      config,
    };
    if (config.validateStatus?.(status) === false) {
      const message = `Request failed with status code ${status}`;
      const code = AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(message, code, config, {}, response);
    }
    return response;
  };
}
