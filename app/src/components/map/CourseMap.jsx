import { StyleSheet, View } from 'react-native';
import { useDevices } from '../../data/runtimeHooks.js';
import { t } from '../../i18n/index.js';
import { colors } from '../../theme/index.js';
import { Tone } from '../Tone.jsx';
import { controlBoxesOf } from './buttonArea.js';
import { CentreAction } from './CentreAction.jsx';
import { located } from './layers/people.js';
import { MapControls } from './MapControls.jsx';
import { wholeEvent } from './subject.js';
import { useCamera } from './useCamera.js';
import { useLayers } from './useLayers.js';
import { useTouches } from './useTouches.js';

/**
 * An event's map. It fills its parent; draw overlays as later siblings. Every prop is optional.
 * A position is `{ lat, lon }`, and anything whose `lat` is null is left out.
 *
 * What it shows
 * - `layout`: the API's layout. `showsAidRadius` adds each aid station's 100 m.
 * - `dots`: `[{ id, lat, lon, bib, color, isOld, isStopped }]`. Keep the array until it changes.
 * - `alerts`: `[{ id, lat, lon, bib, kind }]`.
 * - `responders`: `[{ id, lat, lon, name, role, isBusy, isOld }]`.
 * - `me`: the user's own position.
 * - `selectedId`: the dot, alert, responder, checkpoint, post or zone to highlight.
 * - `trail`: `[[lat, lon]]`. `link`: two positions to join with a dashed line.
 * - `draft`: `{ point: position }`, `{ polygon: [[lat, lon]] }` or
 *   `{ circle: { lat, lon, radiusM } }`.
 *
 * Where it looks
 * - It fits `fitTo` (positions), or else the whole event: at first, when `fitKey` changes and when
 *   the course is replaced. A change of `fitTo` alone moves nothing.
 * - The fit button shows the whole event with its alerts, or `homeTo` (positions) if given.
 * - `padding`: `{ top, right, bottom, left }`, the edges that the screen covers. Fits, buttons and
 *   the scale keep out of them.
 * - `hasZoomButtons={false}` leaves only the fit button, for a small map that is pinched.
 *
 * What it reports. A thing can be tapped or dragged only while its callback is given.
 * - `onDotPress(id)`, `onAlertPress(id)`, `onZonePress(id)`.
 * - `onPlacePress({ kind, id })`, where `kind` is `checkpoint` or `post`.
 * - `onPiecePress(index)`, which also draws the pieces of the file that are not chosen.
 * - `onPress(position)`, for any other tap. `centreLabel` adds cross-hairs, and a button of that
 *   name which calls `onPress` with the position under them: the way to do it by keyboard.
 * - `onPlaceMove({ kind, id }, position)`, after a drag. The place stays where it was dropped
 *   until the returned promise settles, and then goes where `layout` has it.
 * - `onDraftChange(draft)`, after a drag of the draft's point, corner, centre or edge.
 */
export function CourseMap({
  fitTo,
  fitKey,
  homeTo,
  padding = {},
  hasZoomButtons = true,
  centreLabel,
  style,
  ...props
}) {
  const { Map } = useDevices();
  const showsPieces = Boolean(props.onPiecePress);
  const course = props.layout?.course;

  const orWholeEvent = (positions, extras) =>
    located(positions).length > 0
      ? located(positions)
      : [...wholeEvent(props, showsPieces), ...located(extras)];
  const lens = useCamera({
    subject: () => orWholeEvent(fitTo),
    hasSubject: Boolean(course) || orWholeEvent(fitTo).length > 0,
    fitKey: JSON.stringify([fitKey, course?.lengthM, course?.points[0]]),
    padding,
    hasZoomButtons,
    hasWholeZooms: Map.hasWholeZooms,
  });
  const layers = useLayers(props, lens.view, {
    showsPieces,
    dotLimit: Map.dotLimit,
    controls: lens.view && controlBoxesOf(lens.view, padding, hasZoomButtons),
  });
  const { markers, onPress } = useTouches(props, layers, lens);

  function pressCentre() {
    lens.handOver();
    props.onPress(lens.centre());
  }

  return (
    <Tone name="dark">
      <View style={[styles.frame, style]}>
        <Map
          label={t('map.label')}
          size={lens.size}
          camera={lens.camera}
          padding={padding}
          shapes={layers.shapes}
          dots={layers.dots}
          markers={markers}
          onPress={onPress}
          onResize={lens.onResize}
          onCameraChange={lens.onCameraChange}
        />
        {lens.view && (
          <MapControls
            view={lens.view}
            padding={padding}
            hasZoomButtons={hasZoomButtons}
            onZoom={lens.zoomBy}
            onFit={() => lens.fit(orWholeEvent(homeTo, props.alerts))}
          />
        )}
        {lens.view && Boolean(centreLabel) && (
          <CentreAction
            label={centreLabel}
            size={lens.size}
            padding={padding}
            onPress={pressCentre}
          />
        )}
      </View>
    </Tone>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.map },
});
