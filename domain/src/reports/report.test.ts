import { getReportFileName } from './report';

describe('getReportFileName', () => {
  it.each([
    ['St Mary’s / Ysgol Glyndŵr', 'St-Marys-Ysgol-Glyndwr-'],
    ['../"x"\r\n', 'x-'],
    ['学校', ''],
  ])('reduces the site name %j to ASCII words', (siteName, expectedPrefix) => {
    expect(
      getReportFileName(siteName, {
        from: '2027-01-04',
        to: '2027-01-10',
        format: 'pdf',
      }),
    ).toBe(`${expectedPrefix}2027-01-04-to-2027-01-10-report.pdf`);
  });
});
