import { listResponders } from '../repositories/responders.js';
import {
  addResponder,
  changeResponder,
  removeResponder,
  replaceStaffCode,
} from '../services/responders.js';

export const responderHandlers = {
  listResponders: (ctx, { id }) => listResponders(ctx.db, id),
  addResponder: (ctx, { id, body }) => addResponder(ctx, id, body),
  updateResponder: (ctx, { id, body }) => changeResponder(ctx, id, body),
  replaceStaffCode: (ctx, { id }) => replaceStaffCode(ctx, id),
  removeResponder: (ctx, { id }) => removeResponder(ctx, id),
};
