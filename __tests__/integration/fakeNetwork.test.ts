import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { readFakeFileBase64 } from '../../dev/fakes/createFakeFiles';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  respondWithHtml,
  timeOutRequest,
} from '../../dev/fakes/networkFaults';

const handleRequest = jest.fn((_request, response) =>
  response.writeHead(200, { 'Content-Type': 'application/pdf' }).end('%PDF-'),
);
const server = createServer(handleRequest);
let services: FakeServices;

/** Resolves the HTTP status, or the error code when there is no response. */
function postRequest(path = '/records') {
  return axios
    .post(path, {}, { baseURL: services.apiUrl, adapter: services.httpAdapter })
    .then(
      response => response.status,
      error => error.response?.status ?? error.code,
    );
}

function downloadReport() {
  return services.files.downloadFile({
    url: `${services.apiUrl}/reports`,
    accessToken: 'access',
    fileName: 'report.pdf',
    timeoutMs: 120_000,
  });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

beforeEach(() => {
  handleRequest.mockClear();
  services = createFakeServices({
    apiUrl: `http://127.0.0.1:${server.address().port}`,
  });
});

it.each([
  ['dropRequest', 0, 'ERR_NETWORK', dropRequest],
  ['dropResponse', 1, 'ERR_NETWORK', dropResponse],
  ['duplicateRequest', 2, 200, duplicateRequest],
  ['timeOutRequest', 0, 'ECONNABORTED', timeOutRequest],
  ['respondWithHtml', 0, 403, respondWithHtml(403)],
])(
  '%s delivers %i requests and ends with %p',
  async (_name, deliveryCount, expected, fault) => {
    services.network.setFault(fault);

    expect(await postRequest()).toBe(expected);
    expect(handleRequest).toHaveBeenCalledTimes(deliveryCount);
  },
);

it('drops requests while offline', async () => {
  services.network.setOnline(false);

  expect(await postRequest()).toBe('ERR_NETWORK');
});

it('applies a one-time fault to the first matching request only', async () => {
  services.network.injectFaultOnce('POST /records', dropRequest);

  const results = [
    await postRequest('/sites'),
    await postRequest(),
    await postRequest(),
  ];

  expect(results).toEqual([200, 'ERR_NETWORK', 200]);
});

it("downloads a file's bytes", async () => {
  const { file } = await downloadReport();

  expect(atob(readFakeFileBase64(file))).toBe('%PDF-');
});

it('applies faults to downloads', async () => {
  services.network.injectFaultOnce('GET /reports', timeOutRequest);

  expect(await downloadReport()).toEqual({ status: 'timeout' });
});
