import { toPoint } from '@lanterne/shared/geo';
import { isUnclosed } from '@lanterne/shared/rules';
import { useAlertDetail } from '../../../../data/alertsApi.js';
import { useTrail } from '../../../../data/fieldApi.js';
import { useScene } from '../SceneProvider.jsx';
import { surroundingsOf } from './mapContent.js';

/** The map's props for what is selected: an alert with its helpers, or a person with their trail. */
export function useMapFocus() {
  const { selection, responders, layout } = useScene();
  const { alert, person, row } = selection ?? {};
  const { currentData: detail } = useAlertDetail(alert);
  const { currentData: trail } = useTrail(person);

  if (person) {
    return {
      selectedId: person.alert?.lat == null ? person.id : person.alert.id,
      trail: trail?.points,
      fitTo: surroundingsOf(person, trail?.points.map(toPoint) ?? []),
      fitKey: [person.id, Boolean(trail)],
    };
  }
  if (alert) {
    const find = id => [...responders, ...layout.staffPosts].find(helper => helper.id === id);
    const assignee = isUnclosed(alert) && find(alert.responderId ?? alert.staffPostId);
    const helpers = assignee ? [assignee] : (detail?.nearest ?? []).map(({ id }) => find(id));
    return {
      selectedId: isUnclosed(alert) ? alert.id : alert.participantId,
      link: assignee ? [assignee, alert] : undefined,
      fitTo: surroundingsOf(alert, helpers),
      fitKey: [alert.id, Boolean(detail)],
    };
  }
  return row ? { fitTo: surroundingsOf(row.alerts[0], row.alerts), fitKey: selection.key } : {};
}
