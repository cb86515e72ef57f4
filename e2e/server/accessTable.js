// Who may do what, written out apart from the contract so that a slip in either one shows.
// `admin`, `participant` and `responder` own the record. A `fellow` is at the same event, and an
// `other` at another.
import { SAMPLE_GUARDIAN } from '../../dev/guardianLink.js';
import { ADMIN_LOGIN } from '../../dev/logins.js';
import { pointAt, TEST_COURSE_GPX } from '../../dev/testEvent.js';

export const NOT_SIGNED_IN = [
  'nobody',
  'madeUp',
  'expiredAdmin',
  'expiredParticipant',
  'expiredResponder',
  'revokedAdmin',
  'revokedParticipant',
  'revokedResponder',
];
const ADMINS = ['admin', 'otherAdmin'];
const PARTICIPANTS = ['participant', 'fellowParticipant', 'otherParticipant'];
const RESPONDERS = ['responder', 'fellowResponder', 'otherResponder'];
const SIGNED_IN = [...ADMINS, ...PARTICIPANTS, ...RESPONDERS];
export const ANYONE = [...NOT_SIGNED_IN, ...SIGNED_IN];

const HQ = ['admin'];
const SELF = ['participant'];
const HQ_AND_ASSIGNEE = ['admin', 'responder'];

const SPOT = pointAt(5000);
export const CHECKPOINT = { name: 'Col', kind: 'aid', ...SPOT };
export const STAFF_POST = { label: 'Bridge', ...SPOT };
export const DANGER_ZONE = { label: 'Bend', circle: { ...SPOT, radiusM: 50 } };
const LINKS = { serverUrl: 'https://hq.example.org' };
const NEW_EVENT = {
  name: 'Lake Swim',
  sport: 'swimming',
  startAt: '2032-05-04T08:00',
  endAt: '2032-05-04T12:00',
  timeZone: 'UTC',
};

/** For each route: who is let in, the record of the scene that it is called on, and its fields. */
export const ROUTE_ACCESS = {
  getHealth: [ANYONE],
  getSettings: [ANYONE],
  signInAdmin: [ANYONE, null, ADMIN_LOGIN],
  signInParticipant: [ANYONE, 'participantLogin'],
  signInStaff: [ANYONE, 'staffLogin'],
  signOut: [SIGNED_IN],

  listEvents: [ADMINS],
  createEvent: [ADMINS, null, NEW_EVENT],
  listTimeZones: [ADMINS],
  getEvent: [HQ, 'event'],
  updateEvent: [HQ, 'event'],
  armEvent: [HQ, 'event'],
  deleteEvent: [HQ, 'event'],
  getChecklist: [HQ, 'event'],
  listEventAdmins: [HQ, 'event'],
  addEventAdmin: [HQ, 'event', { email: ADMIN_LOGIN.email }],
  removeEventAdmin: [HQ, 'eventAdmin'],

  getLayout: [['admin', 'responder', 'fellowResponder'], 'event'],
  importCourse: [HQ, 'event', { bytes: TEST_COURSE_GPX }],
  chooseCoursePiece: [HQ, 'courseInPieces', { index: 1 }],
  addCheckpoint: [HQ, 'event', CHECKPOINT],
  updateCheckpoint: [HQ, 'checkpoint'],
  removeCheckpoint: [HQ, 'checkpoint'],
  addStaffPost: [HQ, 'event', STAFF_POST],
  updateStaffPost: [HQ, 'staffPost'],
  removeStaffPost: [HQ, 'staffPost'],
  addDangerZone: [HQ, 'event', DANGER_ZONE],
  updateDangerZone: [HQ, 'dangerZone'],
  removeDangerZone: [HQ, 'dangerZone'],

  getRosterTemplate: [ADMINS],
  importRoster: [HQ, 'event', { bytes: 'bib,name,minor\n7,Ana Ruiz,no' }],
  addParticipant: [HQ, 'event', { bib: '7', name: 'Ana Ruiz', isMinor: false }],
  updateParticipant: [HQ, 'participant'],
  removeParticipant: [HQ, 'participant'],
  listResponders: [HQ, 'event'],
  addResponder: [HQ, 'event', { name: 'Moto 2', role: 'staff' }],
  updateResponder: [HQ, 'responder'],
  replaceStaffCode: [HQ, 'responder'],
  removeResponder: [HQ, 'responder'],

  giveConsent: [SELF, 'participant'],
  declineConsent: [SELF, 'participant'],
  recordGuardianConsent: [HQ, 'minor', SAMPLE_GUARDIAN],
  withdrawGuardianConsent: [HQ, 'minor'],
  createGuardianLink: [HQ, 'minor', LINKS],
  createMissingGuardianLinks: [HQ, 'event', LINKS],
  showGuardianPage: [ANYONE, 'guardianLink'],
  answerGuardianPage: [ANYONE, 'guardianLink'],
  listConsentRecords: [HQ, 'participant'],
  exportConsentRecords: [HQ, 'event'],
  deletePositions: [[...HQ, ...SELF], 'participant'],

  getRide: [PARTICIPANTS],
  uploadFixes: [PARTICIPANTS, null, { fixes: [] }],
  requestHelp: [PARTICIPANTS],
  retractHelp: [PARTICIPANTS],
  answerOk: [SELF, 'participant'],
  leaveEvent: [SELF, 'participant'],
  reportPhone: [SELF, 'participant', { problems: [] }],

  listParticipants: [HQ, 'event'],
  listFixes: [HQ, 'participant'],
  getTrail: [HQ, 'participant'],
  markParticipant: [HQ, 'participant', { as: 'finished' }],
  releaseBib: [HQ, 'participant'],
  markNonStarters: [HQ, 'field'],
  accountFor: [HQ, 'field', { note: 'At home' }],

  listAlerts: [HQ, 'event'],
  getAlert: [HQ, 'alert'],
  raiseAlert: [HQ, 'participant', { kind: 'help' }],
  markAlertsSeen: [HQ, 'sightings'],
  dispatchAlert: [HQ, 'assignment'],
  standDownAlert: [HQ, 'alert'],
  markFalseAlarm: [HQ, 'alert'],
  acceptAlert: [HQ_AND_ASSIGNEE, 'alert'],
  declineAlert: [HQ_AND_ASSIGNEE, 'alert'],
  markArrived: [HQ_AND_ASSIGNEE, 'alert'],
  markNotFound: [HQ_AND_ASSIGNEE, 'alert'],
  resolveAlert: [HQ_AND_ASSIGNEE, 'alert', { outcome: 'ok' }],

  getDuty: [RESPONDERS],
  setDuty: [RESPONDERS, null, { available: true }],
  reportPosition: [RESPONDERS, null, SPOT],

  getReport: [HQ, 'event'],
  getReportPage: [HQ, 'event'],
  getReportCsv: [HQ, 'event'],
};

const AT_THE_EVENT = SIGNED_IN.filter(caller => !caller.startsWith('other'));

/** For each socket event about the scene's event, participant and responder: who gets it. */
export const FEED_ACCESS = {
  heartbeat: AT_THE_EVENT,
  changed: AT_THE_EVENT,
  fix: HQ,
  state: [...HQ, ...SELF],
  'alert.opened': HQ,
  'alert.updated': HQ,
  'responder.fix': HQ,
  duty: ['responder'],
};
