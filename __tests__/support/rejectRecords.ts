import type { FieldErrors } from '@trivet/domain';
import {
  type NetworkFault,
  respondWithJson,
} from '../../dev/fakes/networkFaults';

/** Rejects each record of an upload, as a server with stricter rules than the app's would. */
export function rejectRecords(fieldErrors: FieldErrors): NetworkFault {
  return (config, send) => {
    const results = JSON.parse(config.data).records.map(
      ({ id }: { id: string }) => ({
        id,
        status: 'rejected',
        fieldErrors,
      }),
    );
    return respondWithJson(422, { results })(config, send);
  };
}
