import { useMemo, useState } from 'react';
import { useIsWide } from '../../../../components/useIsWide.js';
import { t } from '../../../../i18n/index.js';
import { createRuler } from '../courseRuler.js';
import { MapPage } from '../frame/MapPage.jsx';
import { NextButton } from '../frame/NextButton.jsx';
import { useMarkUnsaved } from '../unsaved.js';
import { MapPrompt } from './MapPrompt.jsx';
import { PlaceActions } from './PlaceActions.jsx';
import { PlaceFields } from './PlaceFields.jsx';
import { placesOf } from './placeForm.js';
import { PlaceList } from './PlaceList.jsx';
import { extentOf, fromDraft, layoutAround, toDraft } from './placeOnMap.js';
import { usePlaceEditor } from './usePlaceEditor.js';

export function PlacesStep({ event, layout }) {
  const isWide = useIsWide();
  const places = useMemo(() => placesOf(layout), [layout]);
  const ruler = useMemo(() => layout.course && createRuler(layout.course), [layout.course]);
  const editor = usePlaceEditor(event, places);
  const { place } = editor;
  // The map goes to a place picked from the list, and stays put for one picked on the map.
  const [soughtId, setSoughtId] = useState(null);
  useMarkUnsaved('places', place !== null && editor.form.hasChanges);

  if (place) {
    const isSought = place.id !== null && place.id === soughtId;
    const centreLabel = t(
      place.kind === 'polygon' ? 'setup.places.cornerHere' : 'setup.places.placeHere',
    );
    const map = {
      layout: layoutAround(layout, place),
      draft: toDraft(place),
      ...(isSought && { fitKey: soughtId, fitTo: extentOf(editor.form.formState.defaultValues) }),
      centreLabel: isWide && centreLabel,
      onPress: editor.putAt,
      onDraftChange: draft => editor.change(fromDraft(draft)),
    };
    return (
      <MapPage
        map={map}
        overMap={<MapPrompt editor={editor} ruler={ruler} />}
        panelKey="editor"
        footer={<PlaceActions event={event} editor={editor} />}
      >
        <PlaceFields editor={editor} ruler={ruler} />
        {editor.question}
      </MapPage>
    );
  }

  function edit(id, { isFromList, changes } = {}) {
    setSoughtId(isFromList ? id : null);
    editor.open(
      places.find(each => each.id === id),
      changes,
    );
  }

  const map = {
    layout,
    onPress: position => editor.openNew('aid', { position }),
    onPlacePress: ({ id }) => edit(id),
    onZonePress: edit,
    // A drag is saved only from the editor, so that a slip while panning cannot move a finish.
    onPlaceMove: ({ id }, position) => edit(id, { changes: { position } }),
  };
  return (
    <MapPage map={map} panelKey="list" footer={isWide && <NextButton step="checklist" />}>
      <PlaceList
        layout={layout}
        places={places}
        ruler={ruler}
        onAdd={editor.openNew}
        onEdit={id => edit(id, { isFromList: true })}
      />
    </MapPage>
  );
}
