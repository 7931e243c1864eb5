import { buildTemplateVersion } from '../../../__tests__/support/builders';
import { findVersionInForce } from './template';

describe('findVersionInForce', () => {
  const versions = [
    buildTemplateVersion({ version: 1 }),
    buildTemplateVersion({
      version: 2,
      publishedAt: '2027-06-02T00:30:00+01:00',
    }),
  ];

  it.each([
    ['the local date of publication', '2027-06-02', 1],
    ['the next date', '2027-06-03', 2],
  ])('on %s (%s) returns version %d', (_, localDate, expected) => {
    expect(
      findVersionInForce(versions, localDate, 'Europe/London').version,
    ).toBe(expected);
  });
});
