export { alertStage, isUnclosed, moveAlert, sounding } from './alertMoves.js';
export { isBatteryLow } from './battery.js';
export { isImpossibleJump, isUsableFix } from './fixes.js';
export { bibKey, codeKey, isSameName, searchPeople } from './identity.js';
export { rankHelpers } from './nearest.js';
export { dangerZoneAt, nearestPlace } from './places.js';
export { createPlan, eventStatus, isInWindow, windowOpensAt } from './plan.js';
export { coveredM, linePositionM } from './progress.js';
export {
  countStillOut,
  isAccountedFor,
  isLastCall,
  looseEndsOf,
  rollCallCategoryOf,
  startBoardCategoryOf,
} from './rollCall.js';
export { standingOf } from './standing.js';
export { advanceWatch } from './watch/advance.js';
export { lastFixOf, NEW_WATCH, withoutPositions } from './watch/memory.js';
