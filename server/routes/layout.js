import { chooseCoursePiece, getLayout, importCourse } from '../services/layout.js';
import {
  addCheckpoint,
  addDangerZone,
  addStaffPost,
  changeCheckpoint,
  changeDangerZone,
  changeStaffPost,
  removeCheckpoint,
  removeDangerZone,
  removeStaffPost,
} from '../services/places.js';

export const layoutHandlers = {
  getLayout: (ctx, { id }) => getLayout(ctx, id),
  importCourse: (ctx, { id, body }) => importCourse(ctx, id, body),
  chooseCoursePiece: (ctx, { id, body }) => chooseCoursePiece(ctx, id, body.index),
  addCheckpoint: (ctx, { id, body }) => addCheckpoint(ctx, id, body),
  updateCheckpoint: (ctx, { id, eventId, body }) => changeCheckpoint(ctx, eventId, id, body),
  removeCheckpoint: (ctx, { id, eventId }) => removeCheckpoint(ctx, eventId, id),
  addStaffPost: (ctx, { id, body }) => addStaffPost(ctx, id, body),
  updateStaffPost: (ctx, { id, eventId, body }) => changeStaffPost(ctx, eventId, id, body),
  removeStaffPost: (ctx, { id, eventId }) => removeStaffPost(ctx, eventId, id),
  addDangerZone: (ctx, { id, body }) => addDangerZone(ctx, id, body),
  updateDangerZone: (ctx, { id, eventId, body }) => changeDangerZone(ctx, eventId, id, body),
  removeDangerZone: (ctx, { id, eventId }) => removeDangerZone(ctx, eventId, id),
};
