import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one model's rows. oidc-provider's own memory adapter prints a warning at each start. */
export function createMemoryAdapter(): Adapter {
  const payloadsById = new Map<string, AdapterPayload>();
  const listEntries = (field: keyof AdapterPayload, value: string) =>
    [...payloadsById].filter(([, payload]) => payload[field] === value);

  return {
    find: async id => payloadsById.get(id),
    findByUid: async uid => listEntries('uid', uid)[0]?.[1],
    findByUserCode: async code => listEntries('userCode', code)[0]?.[1],
    async upsert(id, payload) {
      payloadsById.set(id, payload);
    },
    async consume(id) {
      payloadsById.set(id, { ...payloadsById.get(id), consumed: true });
    },
    async destroy(id) {
      payloadsById.delete(id);
    },
    async revokeByGrantId(grantId) {
      listEntries('grantId', grantId).forEach(([id]) =>
        payloadsById.delete(id),
      );
    },
  };
}
