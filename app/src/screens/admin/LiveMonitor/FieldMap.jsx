import { searchPeople } from '@lanterne/shared/rules';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { CourseMap } from '../../../components/map/CourseMap.jsx';
import { ElevationProfile } from '../../../components/map/ElevationProfile.jsx';
import { t } from '../../../i18n/index.js';
import { colors, sizes, space } from '../../../theme/index.js';
import { useOpen } from '../EventWatch/useOpen.js';
import { FieldFilter } from './FieldFilter.jsx';
import { dotsOf, pinsOf, responderPinsOf } from './mapContent.js';
import { useScene } from './SceneProvider.jsx';
import { useMapFocus } from './useMapFocus.js';

const FILTER_HEIGHT = sizes.touch + space.md;

function NoCourse({ bottom }) {
  const navigation = useNavigation();
  return (
    <View style={[styles.empty, { marginBottom: bottom }]}>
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

/** The field on the map. `covered` is the `right` or `bottom` edge that a sheet lies over. */
export function FieldMap({ hasFilter, hasProfile, covered: { right = 0, bottom = 0 } }) {
  const { layout, people, rows, responders, now } = useScene();
  const open = useOpen();
  const focus = useMapFocus();
  const [filter, setFilter] = useState({ search: '', group: null });

  const matches = hasFilter ? matching(people, filter) : people;
  const dots = dotsOf(people, { matches, selectedId: focus.selectedId, now });
  const pins = pinsOf(rows);
  if (!layout.course && [...people, ...pins].every(({ lat }) => lat === null)) {
    return <NoCourse bottom={bottom} />;
  }

  return (
    <>
      <CourseMap
        layout={layout}
        dots={dots}
        alerts={pins}
        responders={responderPinsOf(responders, now)}
        padding={{ top: hasFilter ? FILTER_HEIGHT : 0, right, bottom }}
        onDotPress={id => open.participant(people.find(person => person.id === id))}
        onAlertPress={id => open.alert(pins.find(pin => pin.id === id))}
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
      {hasFilter && (
        <FieldFilter filter={filter} matches={matches} right={right} onChange={setFilter} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1 },
  profile: { padding: space.md, paddingBottom: space.sm, backgroundColor: colors.panel },
});
