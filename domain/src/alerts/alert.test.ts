import {
  buildOpenAlert,
  createId,
  DEFAULT_DUE_AT,
} from '../../../__tests__/support/builders';
import { ALERT_KINDS, getAlertId, isAlertOpen } from './alert';

describe('getAlertId', () => {
  it('returns one id for each kind and refId', () => {
    const refId = createId();

    const ids = [...ALERT_KINDS, ...ALERT_KINDS].map(kind =>
      getAlertId(kind, refId),
    );

    expect(new Set(ids).size).toBe(ALERT_KINDS.length);
  });
});

describe('isAlertOpen', () => {
  it.each([
    [{}, true],
    [{ ackAt: DEFAULT_DUE_AT }, false],
    [{ resolvedAt: DEFAULT_DUE_AT }, false],
  ])('given %j returns %s', (overrides, expected) => {
    expect(isAlertOpen(buildOpenAlert(overrides))).toBe(expected);
  });
});
