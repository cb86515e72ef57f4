// A report is rebuilt from a list of safe fields, not searched for secrets: no pattern can tell a
// person's name from the other words of a message. The error's type and stack locate the fault.

const MESSAGE_WITHHELD = 'Message withheld';

// With no stack to read, a browser reports the page's address, which can hold a guardian's token.
const SCRIPT_FILE = /^[^?#]*\.(js|bundle|jsbundle)$/;

const pick = (source, keys) =>
  Object.fromEntries(keys.filter(key => key in source).map(key => [key, source[key]]));

const scrubFrame = frame => pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app']);

function scrubException({ type, mechanism, stacktrace }) {
  const frames = stacktrace?.frames?.filter(frame => SCRIPT_FILE.test(frame.filename)) ?? [];
  return {
    type,
    value: MESSAGE_WITHHELD,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: frames.map(scrubFrame) },
  };
}

const scrubReport = report => ({
  ...pick(report, [
    'event_id',
    'timestamp',
    'level',
    'platform',
    'release',
    'dist',
    'environment',
    'sdk',
    'debug_meta',
  ]),
  exception: { values: report.exception?.values?.map(scrubException) ?? [] },
});

/** Options for `Sentry.init`, on the phone and in the browser. */
export const crashReportOptions = dsn => ({
  dsn,
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  // Sessions are sent on every visit and never pass through `beforeSend`.
  integrations: defaults =>
    defaults.filter(({ name }) => name !== 'Breadcrumbs' && name !== 'BrowserSession'),
  beforeSend: scrubReport,
});
