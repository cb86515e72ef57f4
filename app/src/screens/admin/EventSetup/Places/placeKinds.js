// The editor treats checkpoints, posts and zones alike, as places. A place's kind tells its type.
import { AID_RADIUS_M } from '@lanterne/shared/constants';
import { t } from '../../../../i18n/index.js';

export const PLACE_TYPES = {
  checkpoint: {
    kinds: ['start', 'aid', 'finish'],
    usualKind: 'aid',
    routes: { add: 'addCheckpoint', update: 'updateCheckpoint', remove: 'removeCheckpoint' },
  },
  post: {
    kinds: ['post'],
    usualKind: 'post',
    routes: { add: 'addStaffPost', update: 'updateStaffPost', remove: 'removeStaffPost' },
  },
  zone: {
    kinds: ['circle', 'polygon'],
    usualKind: 'circle',
    routes: { add: 'addDangerZone', update: 'updateDangerZone', remove: 'removeDangerZone' },
  },
};

export const typeOf = kind =>
  Object.keys(PLACE_TYPES).find(type => PLACE_TYPES[type].kinds.includes(kind));

/** A zone's two shapes are named and explained alike. */
export const purposeOf = kind => (typeOf(kind) === 'zone' ? 'zone' : kind);

/** What a place of this kind does to the safety rules. */
export const effectOf = kind =>
  t(`setup.places.effects.${purposeOf(kind)}`, { radius: AID_RADIUS_M });

export const liveQuestion = kind => ({
  title: t('setup.places.live.title'),
  text: t('setup.places.live.text', { effect: effectOf(kind) }),
  confirmLabel: t('setup.places.live.confirm'),
});
