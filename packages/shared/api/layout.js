// An event's layout is everything fixed on its map: course, checkpoints, posts and danger zones.
import { z } from 'zod';
import { CHECKPOINT_KINDS, MAX_GPX_BYTES } from '../constants/index.js';
import { id, lat, lon, note, requiredText, wholeNumber } from './fields.js';

const ring = z.array(z.tuple([lat, lon]));
const circle = z.object({ lat, lon, radiusM: wholeNumber(10, 5000) });

const course = z.object({
  lengthM: z.number(),
  /** [lat, lon, elevation, metres from the start], thinned for drawing. */
  points: z.array(z.tuple([lat, lon, z.number().nullable(), z.number()])),
  /** The lines of the file that do not join, when there are several to choose from. */
  pieces: z.array(
    z.object({
      index: z.int(),
      name: z.string(),
      lengthM: z.number(),
      isChosen: z.boolean(),
      points: ring,
    }),
  ),
  waypoints: z.array(z.object({ name: z.string(), lat, lon })),
});

const newCheckpoint = z.object({
  name: requiredText(80),
  kind: z.enum(CHECKPOINT_KINDS),
  lat,
  lon,
  radiusM: wholeNumber(10, 500).optional(),
});
const checkpoint = newCheckpoint.extend({ id, eventId: id, radiusM: z.int() });

const newStaffPost = z.object({ label: requiredText(80), lat, lon });
const staffPost = newStaffPost.extend({ id, eventId: id });

/** Give a polygon or a circle. The server turns a circle into a polygon, and keeps both. */
const newDangerZone = z.object({
  label: requiredText(80),
  note: note.optional(),
  polygon: ring.min(3, 'Mark at least three corners').max(500).optional(),
  circle: circle.nullable().optional(),
});
const dangerZone = newDangerZone.required().extend({ id, eventId: id });

const layout = z.object({
  course: course.nullable(),
  checkpoints: z.array(checkpoint),
  staffPosts: z.array(staffPost),
  dangerZones: z.array(dangerZone),
  warnings: z.array(
    z.object({
      kind: z.enum(['finish_off_course', 'zone_overlaps_aid']),
      checkpointName: z.string(),
      zoneLabel: z.string().nullable(),
    }),
  ),
});

const roles = ['admin'];

export const layoutRoutes = {
  getLayout: {
    method: 'GET',
    path: '/events/:id/layout',
    roles: ['admin', 'responder'],
    reply: layout,
  },
  importCourse: {
    method: 'POST',
    path: '/events/:id/course',
    roles,
    file: MAX_GPX_BYTES,
    reply: course,
  },
  chooseCoursePiece: {
    method: 'PUT',
    path: '/events/:id/course/piece',
    roles,
    body: z.object({ index: wholeNumber(0, 100_000) }),
    reply: course,
  },
  addCheckpoint: {
    method: 'POST',
    path: '/events/:id/checkpoints',
    roles,
    body: newCheckpoint,
    reply: checkpoint,
  },
  updateCheckpoint: {
    method: 'PATCH',
    path: '/checkpoints/:id',
    roles,
    body: newCheckpoint.partial(),
    reply: checkpoint,
  },
  removeCheckpoint: { method: 'DELETE', path: '/checkpoints/:id', roles },
  addStaffPost: {
    method: 'POST',
    path: '/events/:id/staff-posts',
    roles,
    body: newStaffPost,
    reply: staffPost,
  },
  updateStaffPost: {
    method: 'PATCH',
    path: '/staff-posts/:id',
    roles,
    body: newStaffPost.partial(),
    reply: staffPost,
  },
  removeStaffPost: { method: 'DELETE', path: '/staff-posts/:id', roles },
  addDangerZone: {
    method: 'POST',
    path: '/events/:id/danger-zones',
    roles,
    body: newDangerZone,
    reply: dangerZone,
  },
  updateDangerZone: {
    method: 'PATCH',
    path: '/danger-zones/:id',
    roles,
    body: newDangerZone.partial(),
    reply: dangerZone,
  },
  removeDangerZone: { method: 'DELETE', path: '/danger-zones/:id', roles },
};
