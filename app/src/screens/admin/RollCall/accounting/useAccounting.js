import { rollCallCategoryOf } from '@lanterne/shared/rules';
import { useState } from 'react';
import { useTicks } from '../../../../components/form/useTicks.js';

/**
 * Of the unaccounted: those `listed` among the rows, those `ticked`, and those whom HQ is `noting`.
 * A tick outlasts a search, so bibs read out over the radio can be gathered one by one.
 */
export function useAccounting({ event, participants }, rows, now) {
  const ticks = useTicks();
  const [noting, setNoting] = useState(null);
  const isUnaccounted = person => rollCallCategoryOf(person, event, now) === 'unaccounted';
  const isTicked = ({ id }) => ticks.has(id);
  const tick = (people, isOn) =>
    ticks.set(
      people.map(({ id }) => id),
      isOn,
    );

  return {
    listed: rows.filter(isUnaccounted),
    ticked: participants.filter(isTicked).filter(isUnaccounted),
    noting,
    isUnaccounted,
    isTicked,
    tick,
    untick: people => tick(people, false),
    setNoting,
  };
}
