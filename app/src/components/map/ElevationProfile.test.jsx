import { render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { stateColors } from '../../theme/index.js';
import { ElevationProfile } from './ElevationProfile.jsx';
import { straightCourse } from './test/sampleMap.js';

test('a screen reader hears the length and the heights', () => {
  render(
    <ElevationProfile course={straightCourse(10_000, { heightAt: step => 12 * step - 0.2 })} />,
  );

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Elevation profile: 10.0 km, from 0 m to 1,200 m high',
  );
});

test('a help request is drawn over a lost signal', () => {
  const alerts = ['help', 'signal_lost'].map(kind => ({ id: kind, kind, courseM: 500 }));

  render(<ElevationProfile course={straightCourse(10_000)} alerts={alerts} />);

  const fills = screen.UNSAFE_getAllByType(Circle).map(circle => circle.props.fill);
  expect(fills).toEqual([stateColors.signalLost, stateColors.alerting]);
});

test('with no course, nothing is drawn', () => {
  render(<ElevationProfile course={null} dots={[]} />);

  expect(screen.toJSON()).toBeNull();
});
