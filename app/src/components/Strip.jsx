import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, space } from '../theme/index.js';
import { useTone } from './Tone.jsx';

/** A row that scrolls sideways, and points right while more lies there. It takes ScrollView's props. */
export function Strip({ style, ...props }) {
  const { ground, text } = useTone();
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrolled, setScrolled] = useState(0);
  const hasMore = contentWidth - width - scrolled > space.xl;
  const fade = { backgroundColor: ground, boxShadow: `0 0 12px 12px ${ground}` };

  return (
    <View style={[styles.strip, style]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={next => setContentWidth(next)}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x)}
        {...props}
      />
      {hasMore && (
        <View aria-hidden style={[styles.more, fade]}>
          <ChevronRight size={sizes.icon} color={text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden' },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
