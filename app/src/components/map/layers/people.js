import { joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

export const located = items => items?.filter(item => item?.lat != null) ?? [];

export const markerFor = (kind, { id, lat, lon }, name, look) => ({
  key: `${kind}-${id}`,
  lat,
  lon,
  name,
  target: { kind, id },
  look,
});

function alertMarker(alert) {
  const { kind, bib } = alert;
  const name = t('map.alert', { kind: t(`common.alertKind.${kind}`), bib });
  return markerFor('alert', alert, name, { symbol: 'alert', kind, label: bib });
}

function responderMarker(responder) {
  const { name, role, isBusy, isOld } = responder;
  const notes = [isBusy && t('map.busy'), isOld && t('map.old')];
  const nameAndRole = t('map.responder', { name, role: t(`common.responderRole.${role}`) });
  const look = { symbol: 'responder', kind: role, label: joinFacts(name, ...notes), isBusy, isOld };
  return markerFor('responder', responder, joinFacts(nameAndRole, ...notes), look);
}

const ownMarker = ({ lat, lon }) => ({
  key: 'me',
  lat,
  lon,
  name: t('map.me'),
  look: { symbol: 'me' },
});

export const peopleMarkers = ({ alerts, responders, me }) => [
  ...located(alerts).map(alertMarker),
  ...located(responders).map(responderMarker),
  ...located([me]).map(ownMarker),
];
