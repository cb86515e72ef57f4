import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text.jsx';
import { useTone } from '../../../components/Tone.jsx';
import { useDevices } from '../../../data/runtimeHooks.js';
import { corners, space } from '../../../theme/index.js';
import { Countdown } from './Countdown.jsx';
import { headlineOf } from './headline.js';
import { Remedy } from './Remedy.jsx';
import { useFit } from './useFit.js';
import { warningOf } from './warnings.js';

// The screen never scrolls, so on a small phone or with large text the status gives way in steps.
// `mostZoom` is how far the smaller words follow the phone's text size.
const STEPS = [
  { title: 'status', icon: 56, words: 'lead', mostZoom: 1.6 },
  { title: 'status', icon: 36, words: 'body', mostZoom: 1.6 },
  { title: 'figure', icon: 36, words: 'lead', mostZoom: 1.5, isInline: true },
  { title: 'figure', icon: 36, words: 'body', mostZoom: 1.3, isInline: true },
  { title: 'title', icon: 28, words: 'body', mostZoom: 1.15, isInline: true },
  { title: 'title', icon: 28, words: 'small', mostZoom: 1, isInline: true },
];

export function StatusBlock({ status, onOpen }) {
  const tone = useTone();
  const { width, fontScale } = useWindowDimensions();
  const { name, icon: Icon, textColor, title, text } = headlineOf(status, useDevices().location);
  const warning = warningOf(status);
  const fit = useFit(STEPS, [width, fontScale, title, text, warning.length].join());
  const { step } = fit;
  const words = { variant: step.words, maxFontSizeMultiplier: step.mostZoom };
  // "Put your phone away" and the green of a good signal would contradict the warning.
  const isInDoubt = name === 'tracking' && warning !== '';

  return (
    <View onLayout={fit.onAreaLayout} style={styles.area}>
      <View key={fit.tryKey} onLayout={fit.onContentLayout} style={styles.content}>
        <View style={step.isInline ? styles.inline : styles.content}>
          <Icon aria-hidden size={step.icon} color={tone[isInDoubt ? 'signal' : textColor]} />
          <Text role="heading" variant={step.title} maxFontSizeMultiplier={1} style={styles.title}>
            {title}
          </Text>
        </View>
        {!isInDoubt && (
          <View>
            <Countdown name={name} status={status} isSmall={step.isInline} {...words} />
            <Text color="muted" {...words}>
              {text}
            </Text>
          </View>
        )}
        {warning !== '' && (
          <View style={[styles.warning, { backgroundColor: tone.signal }]}>
            <Text color="inverse" style={styles.warningWords} {...words}>
              {warning}
            </Text>
          </View>
        )}
        <Remedy name={name} status={status} onOpen={onOpen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  content: { gap: space.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flexShrink: 1 },
  warning: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: corners.input },
  warningWords: { fontWeight: '600' },
});
