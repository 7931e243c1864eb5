import { getReportFileName, reportQuerySchema } from '@trivet/domain';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { defineRoute } from '../http/route';
import { loadReport } from './loadReport';
import { renderPdf } from './pdf/renderPdf';
import { renderCsv } from './renderCsv';

const clientDisconnectSchema = z.object({
  code: z.literal('ERR_STREAM_PREMATURE_CLOSE'),
});

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/reports',
    permission: 'manageReports',
    query: reportQuerySchema,
    async handle(context, { query, response }) {
      const report = await loadReport(context, query);
      const chunks =
        query.format === 'csv'
          ? renderCsv(report)
          : await renderPdf(context, report, query.format);

      response.attachment(getReportFileName(report.site.name, query));
      try {
        // A failure destroys the connection, so a partial file never ends like a complete one.
        // The stream reads ahead, so the next chunk is rendered while the last is compressed.
        await pipeline(Readable.from(chunks), response);
      } catch (error) {
        if (!clientDisconnectSchema.safeParse(error).success) {
          throw error;
        }
      }
    },
  }),
];
