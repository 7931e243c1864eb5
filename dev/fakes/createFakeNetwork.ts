import axios, { type AxiosAdapter } from 'axios';
import type { Connectivity } from '../../src/services/Connectivity';
import { dropRequest, type NetworkFault } from './networkFaults';

export interface FakeNetwork {
  connectivity: Connectivity;
  httpAdapter: AxiosAdapter;
  /** Every attempted request as `METHOD url`, such as `POST /records`. */
  requestLog: string[];
  isOnline(): boolean;
  /** Offline drops every request and notifies the connectivity listeners. */
  setOnline(isOnline: boolean): void;
  /**
   * Applies `fault` to every request while the device stays online: `dropRequest`
   * is a server outage, `respondWithHtml(status)` a captive portal. `null` clears it.
   */
  setFault(fault: NetworkFault | null): void;
  /** Applies `fault` once, to the next request whose log entry starts with `requestPrefix`. */
  injectFaultOnce(requestPrefix: string, fault: NetworkFault): void;
}

export function createFakeNetwork(
  send: AxiosAdapter = axios.getAdapter(axios.defaults.adapter),
): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  const requestLog: string[] = [];
  const queuedFaults: { requestPrefix: string; fault: NetworkFault }[] = [];
  let persistentFault: NetworkFault | null = null;
  let isOnline = true;

  function dequeueFault(requestLine: string): NetworkFault | undefined {
    const index = queuedFaults.findIndex(({ requestPrefix }) =>
      requestLine.startsWith(requestPrefix),
    );
    return index === -1 ? undefined : queuedFaults.splice(index, 1)[0]?.fault;
  }

  return {
    connectivity: {
      onChange(listener) {
        listeners.add(listener);
        listener(isOnline);
        return () => {
          listeners.delete(listener);
        };
      },
    },
    httpAdapter(config) {
      const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
      requestLog.push(requestLine);
      const fault = isOnline
        ? (dequeueFault(requestLine) ?? persistentFault)
        : dropRequest;
      return fault ? fault(config, send) : send(config);
    },
    requestLog,
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
    setFault(fault) {
      persistentFault = fault;
    },
    injectFaultOnce(requestPrefix, fault) {
      queuedFaults.push({ requestPrefix, fault });
    },
  };
}
