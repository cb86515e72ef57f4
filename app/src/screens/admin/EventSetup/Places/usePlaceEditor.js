import { useState } from 'react';
import { useCheckedForm } from '../../../../components/form/useCheckedForm.js';
import { useChangePlaceMutation } from '../../../../data/layoutApi.js';
import { useQuestion } from '../useQuestion.jsx';
import { BLANK_PLACE, placeSchema, suggestName, toBody } from './placeForm.js';
import { liveQuestion, PLACE_TYPES, typeOf } from './placeKinds.js';

/** The one place being added or changed, which the map and the panel share. `place` is null when idle. */
export function usePlaceEditor(event, places) {
  const [changePlace] = useChangePlaceMutation();
  const { askIfLive, question } = useQuestion();
  const [isOpen, setIsOpen] = useState(false);
  const form = useCheckedForm({ schema: placeSchema, defaultValues: BLANK_PLACE, onSubmit: save });
  const place = form.watch();
  const { routes } = PLACE_TYPES[typeOf(place.kind)];
  const close = () => setIsOpen(false);

  async function save(values) {
    if (!(await askIfLive(event, liveQuestion(values.kind)))) return;
    const name = place.id ? routes.update : routes.add;
    await changePlace({ name, args: { id: place.id ?? event.id, ...toBody(values) } }).unwrap();
    close();
  }

  function change(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
      form.clearErrors(name);
    }
  }

  function open(values, changes = {}) {
    form.reset(values);
    change(changes);
    setIsOpen(true);
  }

  return {
    form,
    place: isOpen ? place : null,
    question,
    open,
    change,
    close,
    openNew: (kind, changes) =>
      open({ ...BLANK_PLACE, kind, name: suggestName(kind, places) }, changes),

    changeKind(kind) {
      const isNameSuggested = !place.id && place.name === suggestName(place.kind, places);
      change(isNameSuggested ? { kind, name: suggestName(kind, places) } : { kind });
    },

    /** A tap moves the place, or gives a polygon one more corner. */
    putAt({ lat, lon }) {
      change(
        place.kind === 'polygon'
          ? { corners: [...place.corners, [lat, lon]] }
          : { position: { lat, lon } },
      );
    },

    async remove() {
      await changePlace({ name: routes.remove, args: { id: place.id } }).unwrap();
      close();
    },
  };
}
