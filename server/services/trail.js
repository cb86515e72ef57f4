import { TRAIL_MS } from '@lanterne/shared/constants';
import { isImpossibleJump, nearestPlace } from '@lanterne/shared/rules';
import polyline from '@mapbox/polyline';
import { listNewestFixes } from '../repositories/fixes.js';
import { loadEvent } from './loadEvent.js';

function isSpike(fix, index, fixes) {
  const [before, after] = [fixes[index - 1], fixes[index + 1]];
  return (
    Boolean(before) && isImpossibleJump(before, fix) && (!after || isImpossibleJump(fix, after))
  );
}

export async function getTrail(ctx, eventId, participantId) {
  const { plan } = await loadEvent(ctx, eventId);
  const stored = await listNewestFixes(ctx.db, participantId, TRAIL_MS);
  const fixes = stored.filter((fix, index) => !isSpike(fix, index, stored));
  const place = fixes.length > 0 ? nearestPlace(plan, fixes.at(-1)) : null;
  return {
    polyline: polyline.encode(fixes.map(({ lat, lon }) => [lat, lon])),
    placeName: place?.name ?? null,
    placeDistanceM: place?.distanceM ?? null,
  };
}
