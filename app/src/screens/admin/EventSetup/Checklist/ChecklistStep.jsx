import { useIsFocused } from '@react-navigation/native';
import { Loaded } from '../../../../components/Loaded.jsx';
import { useChecklistQuery } from '../../../../data/eventsApi.js';
import { Checklist } from './Checklist.jsx';
import { checklistRows } from './checklistRows.js';

export function ChecklistStep({ event, layout, unsavedSteps }) {
  // A guardian's consent changes the checklist unannounced, so it is read on each visit.
  const query = useChecklistQuery(event.id, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });

  return (
    <Loaded queries={[query]}>
      {checklist => (
        <Checklist
          event={event}
          layout={layout}
          rows={checklistRows(checklist, event, layout)}
          unsavedSteps={unsavedSteps}
        />
      )}
    </Loaded>
  );
}
