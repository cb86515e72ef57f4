import { insertRow, queryRow, queryRows, updateRow } from '../db/query.js';

export async function findCoursePoints(db, eventId) {
  const course = await queryRow(db, 'SELECT points FROM course_lines WHERE event_id = $1', [
    eventId,
  ]);
  return course?.points ?? null;
}

export async function listPlaces(db, eventId) {
  const list = (table, order) =>
    queryRows(db, `SELECT * FROM ${table} WHERE event_id = $1 ORDER BY ${order}, id`, [eventId]);
  return {
    checkpoints: await list('checkpoints', 'name'),
    staffPosts: await list('staff_posts', 'label'),
    dangerZones: await list('danger_zones', 'label'),
  };
}

const toRow = place => ({ ...place, polygon: place.polygon && JSON.stringify(place.polygon) });

const placesIn = table => ({
  insert: (db, place) => insertRow(db, table, toRow(place)),
  update: (db, id, changes) => updateRow(db, table, id, toRow(changes)),
  lock: (db, id) => queryRow(db, `SELECT * FROM ${table} WHERE id = $1 FOR UPDATE`, [id]),
  delete: (db, id) => queryRow(db, `DELETE FROM ${table} WHERE id = $1 RETURNING id`, [id]),
});

export const checkpoints = placesIn('checkpoints');
export const staffPosts = placesIn('staff_posts');
export const dangerZones = placesIn('danger_zones');

export const findAssignmentOfPost = (db, id) =>
  queryRow(db, 'SELECT id FROM alerts WHERE staff_post_id = $1 AND closed_at IS NULL', [id]);
