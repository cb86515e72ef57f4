export { createCourseLine, metresAlong } from './courseLine.js';
export { circleToPolygon, distanceToPolygonM, isInsidePolygon } from './polygon.js';
export { bearingDeg, closestApproach, distanceM, fromMetres, toMetres, toPoint } from './sphere.js';
