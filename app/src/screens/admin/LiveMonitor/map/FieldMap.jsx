import { searchPeople } from '@lanterne/shared/rules';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { EmptyState } from '../../../../components/EmptyState.jsx';
import { CourseMap } from '../../../../components/map/CourseMap.jsx';
import { ElevationProfile } from '../../../../components/map/ElevationProfile.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { t } from '../../../../i18n/index.js';
import { colors, sizes, space } from '../../../../theme/index.js';
import { useOpen } from '../../EventWatch/useOpen.js';
import { useScene } from '../SceneProvider.jsx';
import { FieldFilter } from './FieldFilter.jsx';
import { dotsOf, pinsOf, responderPinsOf } from './mapContent.js';
import { useMapFocus } from './useMapFocus.js';

const NO_FILTER = { search: '', group: null };
const FILTER_HEIGHT = sizes.touch + space.md;

function NoCourse({ right, bottom }) {
  const navigation = useNavigation();
  return (
    <View style={[styles.empty, { marginRight: right, marginBottom: bottom }]}>
      <EmptyState
        icon={Route}
        title={t('monitor.noCourse.title')}
        text={t('monitor.noCourse.text')}
      >
        <Button
          kind="action"
          label={t('monitor.noCourse.action')}
          onPress={() => navigation.navigate('Setup')}
        />
      </EmptyState>
    </View>
  );
}

/** A search looks in every group, so that a bib from the radio is always found. */
function matching(people, { search, group }) {
  if (search.trim() !== '') return searchPeople(people, search);
  return group === null ? people : people.filter(person => person.group === group);
}

const Drawings = memo(function Drawings({ filter, hasProfile, top, right, bottom }) {
  const { layout, people, rows, responders, now } = useScene();
  const open = useOpen();
  const isWide = useIsWide();
  const focus = useMapFocus();
  const pins = pinsOf(rows, focus.selectedId);
  const dots = dotsOf(people, {
    pins,
    matches: matching(people, filter),
    selectedId: focus.selectedId,
    now,
  });

  return (
    <>
      <CourseMap
        layout={layout}
        dots={dots}
        alerts={pins}
        responders={responderPinsOf(responders, now)}
        padding={{ top, right, bottom }}
        hasZoomButtons={isWide}
        onDotPress={id => open.participant(people.find(person => person.id === id))}
        onAlertPress={id => open.row(pins.find(pin => pin.id === id).row)}
        {...focus}
      />
      {hasProfile && (
        <ElevationProfile
          course={layout.course}
          dots={dots}
          alerts={pins}
          height={88}
          style={[styles.profile, { paddingRight: right + space.md }]}
        />
      )}
    </>
  );
});

/** The field on the map. `covered` is the `right` or `bottom` edge that a sheet lies over. */
export function FieldMap({ hasFilter, hasProfile, covered: { right = 0, bottom = 0 } }) {
  const { layout, people, alerts } = useScene();
  const [filter, setFilter] = useState(NO_FILTER);
  // The results follow each key at once, and the dots when there is time.
  const drawnFilter = useDeferredValue(hasFilter ? filter : NO_FILTER);

  if (!layout.course && [...people, ...alerts].every(({ lat }) => lat === null)) {
    return <NoCourse right={right} bottom={bottom} />;
  }
  return (
    <>
      <Drawings
        filter={drawnFilter}
        hasProfile={hasProfile}
        top={hasFilter ? FILTER_HEIGHT : 0}
        right={right}
        bottom={bottom}
      />
      {hasFilter && (
        <FieldFilter
          filter={filter}
          matches={matching(people, filter)}
          right={right}
          bottom={bottom}
          onChange={setFilter}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1 },
  profile: { padding: space.md, paddingBottom: space.sm, backgroundColor: colors.panel },
});
