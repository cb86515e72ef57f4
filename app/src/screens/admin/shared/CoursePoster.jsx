import { StyleSheet, View } from 'react-native';
import { Tone } from '../../../components/Tone.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { colors, corners, space } from '../../../theme/index.js';
import { CourseDrawing } from './CourseDrawing.jsx';

/** A dark card that invites a first step, beside a drawing of a course. */
export function CoursePoster({ style, children }) {
  const isWide = useIsWide();
  return (
    <Tone name="dark">
      <View style={[styles.poster, isWide && styles.widePoster, style]}>
        <CourseDrawing style={isWide ? styles.wideDrawing : styles.drawing} />
        <View style={[styles.words, isWide && styles.wideWords]}>{children}</View>
      </View>
    </Tone>
  );
}

const styles = StyleSheet.create({
  poster: {
    gap: space.lg,
    padding: space.xxl,
    borderRadius: corners.map,
    backgroundColor: colors.map,
  },
  widePoster: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.page,
    padding: space.page,
  },
  drawing: { height: 110 },
  wideDrawing: { flex: 1, height: 280 },
  words: { gap: space.lg },
  wideWords: { flex: 1, maxWidth: 400 },
});
