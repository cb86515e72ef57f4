import { reportView, spanWords } from '../../views/report.js';
import { templates } from '../templates.js';

/** One file with its styles inside, since a phone shares it and HQ prints it from a frame. */
export const renderReportPage = report =>
  templates.render('./report/page', {
    ...reportView(report),
    eventName: report.event.name,
    span: spanWords(report.event),
  });
