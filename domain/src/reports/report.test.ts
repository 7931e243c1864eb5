import {
  getReportFileName,
  parseReportFileName,
  REPORT_FORMATS,
} from './report';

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

describe('parseReportFileName', () => {
  it.each(REPORT_FORMATS)('inverts getReportFileName for format %s', format => {
    const contents = { from: '2027-01-04', to: '2027-01-10', format };

    expect(
      parseReportFileName(getReportFileName('Site 1 to 2', contents)),
    ).toEqual(contents);
  });
});
