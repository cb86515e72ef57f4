import { SECOND_MS } from '@lanterne/shared/constants';
import { createContext, useContext } from 'react';
import { useNow } from '../../../data/runtimeHooks.js';
import { useWatch } from '../EventWatch/watchHooks.js';
import { isList, peopleOf } from './field.js';

// The feed redraws a moving field each second. This is for ageing one that has gone quiet.
const AGE_EVERY_MS = 5 * SECOND_MS;

const SceneContext = createContext(null);

/** The event's records, with `people`, the alert `rows`, the `selection` (or null) and `now`. */
export const useScene = () => useContext(SceneContext);

function selectionOf({ alertId, participantId, crowd, list }, { alerts, people, rows }) {
  // The rows come first, because they know whether an alert has been answered here.
  const alert = [...rows.flatMap(row => row.alerts), ...alerts].find(({ id }) => id === alertId);
  if (alert) return { key: alertId, alert };
  const person = people.find(({ id }) => id === participantId);
  if (person) return { key: participantId, person };
  const row = rows.find(each => each.key === crowd || each.alerts.some(({ id }) => id === crowd));
  if (row) return { key: `crowd ${crowd}`, row };
  return isList(list) ? { key: list, list } : null;
}

export function SceneProvider({ records, params, children }) {
  const now = useNow(AGE_EVERY_MS);
  const scene = { ...records, now, rows: useWatch().rows, people: peopleOf(records, now) };
  return (
    <SceneContext value={{ ...scene, selection: selectionOf(params, scene) }}>
      {children}
    </SceneContext>
  );
}
