import { DEFAULT_CHECKPOINT_RADIUS_M } from '@lanterne/shared/constants';
import { circleToPolygon } from '@lanterne/shared/geo';
import { conflict, invalid } from '../lib/refusals.js';
import {
  checkpoints,
  dangerZones,
  findAssignmentOfPost,
  staffPosts,
} from '../repositories/layout.js';
import { changeLayout } from './layout.js';

const refuseSecond = kind => error => {
  if (error.constraint !== 'one_start_and_one_finish') throw error;
  const message = `This event already has a ${kind}. Move or remove that one.`;
  throw conflict('CHECKPOINT_EXISTS', message, { fields: { kind: message } });
};

export const addCheckpoint = (ctx, eventId, checkpoint) =>
  changeLayout(ctx, eventId, db =>
    checkpoints.insert(db, { radiusM: DEFAULT_CHECKPOINT_RADIUS_M, ...checkpoint, eventId }),
  ).catch(refuseSecond(checkpoint.kind));

export const changeCheckpoint = (ctx, eventId, id, changes) =>
  changeLayout(ctx, eventId, db => checkpoints.update(db, id, changes)).catch(
    refuseSecond(changes.kind),
  );

export const removeCheckpoint = (ctx, eventId, id) =>
  changeLayout(ctx, eventId, db => checkpoints.delete(db, id));

export const addStaffPost = (ctx, eventId, post) =>
  changeLayout(ctx, eventId, db => staffPosts.insert(db, { ...post, eventId }));

export const changeStaffPost = (ctx, eventId, id, changes) =>
  changeLayout(ctx, eventId, db => staffPosts.update(db, id, changes));

export const removeStaffPost = (ctx, eventId, id) =>
  changeLayout(ctx, eventId, async db => {
    // The lock waits for a dispatch to this post that is being stored.
    await staffPosts.lock(db, id);
    if (await findAssignmentOfPost(db, id)) {
      throw conflict(
        'ALERT_UNCLOSED',
        'This post is assigned to an alert. Close or reassign that alert first.',
      );
    }
    return staffPosts.delete(db, id);
  });

/** A circle comes first, so a zone sent back with a moved circle and its old polygon moves. */
function shapeOf({ circle, polygon }) {
  if (circle) return { circle, polygon: circleToPolygon(circle) };
  return polygon ? { circle: null, polygon } : {};
}

export function addDangerZone(ctx, eventId, zone) {
  const shape = shapeOf(zone);
  if (!shape.polygon)
    throw invalid({ polygon: 'Mark the corners of the zone, or give it a radius' });
  return changeLayout(ctx, eventId, db => dangerZones.insert(db, { ...zone, ...shape, eventId }));
}

export const changeDangerZone = (ctx, eventId, id, changes) =>
  changeLayout(ctx, eventId, db => dangerZones.update(db, id, { ...changes, ...shapeOf(changes) }));

export const removeDangerZone = (ctx, eventId, id) =>
  changeLayout(ctx, eventId, db => dangerZones.delete(db, id));
