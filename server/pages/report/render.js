import { Eta } from 'eta';
import { reportView, spanWords } from '../../views/report.js';

const eta = new Eta({ views: import.meta.dirname, cache: true });

/** One file with its styles inside, since a phone shares it and HQ prints it from a frame. */
export const renderReportPage = report =>
  eta.render('./page', {
    ...reportView(report),
    eventName: report.event.name,
    span: spanWords(report.event),
  });
