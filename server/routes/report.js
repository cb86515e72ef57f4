import { renderReportPage } from '../pages/report/render.js';
import { compileReport } from '../services/report.js';
import { reportCsv, reportView } from '../views/report.js';

export const reportHandlers = {
  getReport: (ctx, { id }) => compileReport(ctx, id).then(reportView),
  getReportPage: (ctx, { id }) => compileReport(ctx, id).then(renderReportPage),
  getReportCsv: (ctx, { id }) => compileReport(ctx, id).then(reportCsv),
};
