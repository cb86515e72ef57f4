import { queryRow, queryRows } from '../db/query.js';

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
