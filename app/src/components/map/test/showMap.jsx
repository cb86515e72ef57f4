import { render } from '@testing-library/react-native';
import { RuntimeContext } from '../../../data/runtimeHooks.js';
import { CourseMap } from '../CourseMap.jsx';

/** Renders `CourseMap` on a `Map` device. The result draws it again with some props changed. */
export function showMap(Map, props) {
  const runtime = { devices: { Map } };
  const tree = changes => (
    <RuntimeContext value={runtime}>
      <CourseMap {...props} {...changes} />
    </RuntimeContext>
  );
  const { rerender } = render(tree());
  return changes => rerender(tree(changes));
}
