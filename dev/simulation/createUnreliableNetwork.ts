import axios, { type AxiosAdapter } from 'axios';
import {
  delayRequest,
  dropRequest,
  dropResponse,
  duplicateRequest,
  type NetworkFault,
  respondWithHtml,
  timeOutRequest,
} from '../fakes/networkFaults';
import type { Random } from '../random';
import type { SimulatedServer } from './createSimulatedServer';

const FAULT_PROBABILITY = 0.35;
const MAX_DELAY_MS = 200;

export type UnreliableNetwork = ReturnType<typeof createUnreliableNetwork>;

/** Forwards the devices' requests to the current server process, with random faults. */
export function createUnreliableNetwork(
  server: SimulatedServer,
  random: Random,
) {
  const sendHttpRequest = axios.getAdapter(axios.defaults.adapter);
  const lateDeliveries: Promise<unknown>[] = [];
  const counts = { requestCount: 0, faultCount: 0, activeUploadCount: 0 };
  let isReliable = false;

  const deliverRequest: AxiosAdapter = async config => {
    if (server.url === '') {
      return dropRequest(config, sendHttpRequest);
    }
    const uploadCount = config.url === '/records' ? 1 : 0;
    counts.activeUploadCount += uploadCount;
    try {
      return await sendHttpRequest({ ...config, baseURL: server.url });
    } finally {
      counts.activeUploadCount -= uploadCount;
    }
  };

  const delayRandomly: NetworkFault = (config, send) =>
    delayRequest(random.drawInteger(0, MAX_DELAY_MS))(config, send);

  /** The request reaches the server after its timeout, so it can race with its own retry. */
  const deliverAfterTimeout: NetworkFault = (config, send) => {
    lateDeliveries.push(
      Promise.allSettled([
        delayRandomly({ ...config, signal: undefined }, send),
      ]),
    );
    return timeOutRequest(config, send);
  };

  const faults = [
    dropRequest,
    dropResponse,
    duplicateRequest,
    delayRandomly,
    deliverAfterTimeout,
    respondWithHtml(200),
    respondWithHtml(403),
  ];

  const httpAdapter: AxiosAdapter = config => {
    counts.requestCount += 1;
    const fault =
      !isReliable &&
      random.drawFraction() < FAULT_PROBABILITY &&
      random.drawItem(faults);
    if (!fault) {
      return deliverRequest(config);
    }
    counts.faultCount += 1;
    return fault(config, deliverRequest);
  };

  return {
    httpAdapter,
    counts,
    async stopFaults() {
      isReliable = true;
      await Promise.all(lateDeliveries);
    },
  };
}
