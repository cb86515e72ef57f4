import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text.jsx';
import { useTone } from '../../../components/Tone.jsx';
import { useDevices } from '../../../data/runtimeHooks.js';
import { corners, space, textStyles } from '../../../theme/index.js';
import { headlineOf } from '../shared/headline.js';
import { warningOf } from '../shared/warnings.js';
import { Countdown } from './Countdown.jsx';
import { Remedy } from './Remedy.jsx';
import { useFit } from './useFit.js';

// The screen never scrolls, so on a small phone or with large text the status gives way in steps.
// `mostZoom` is how far the smaller words follow the phone's text size.
const STEPS = [
  { title: 56, icon: 56, words: 'lead', mostZoom: 1.6 },
  { title: 52, icon: 40, words: 'body', mostZoom: 1.6 },
  { title: 42, icon: 36, words: 'body', mostZoom: 1.6, isSmall: true },
  { title: 34, icon: 36, words: 'body', mostZoom: 1.6, isSmall: true, isInline: true },
  { title: 34, icon: 36, words: 'body', mostZoom: 1.3, isSmall: true, isInline: true },
  { title: 26, icon: 28, words: 'body', mostZoom: 1.15, isSmall: true, isInline: true },
  { title: 24, icon: 24, words: 'small', mostZoom: 1, isSmall: true, isInline: true },
];

function titleStyle(fontSize) {
  const share = fontSize / textStyles.status.fontSize;
  const { lineHeight, letterSpacing } = textStyles.status;
  return { fontSize, lineHeight: lineHeight * share, letterSpacing: letterSpacing * share };
}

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
      <View
        key={fit.tryKey}
        onLayout={fit.onContentLayout}
        style={[styles.stack, styles.centred, !step.isSmall && styles.roomy]}
      >
        <View style={step.isInline ? styles.inline : styles.stack}>
          <Icon aria-hidden size={step.icon} color={tone[isInDoubt ? 'signal' : textColor]} />
          <Text
            role="heading"
            variant="status"
            maxFontSizeMultiplier={1}
            style={[styles.title, titleStyle(step.title)]}
          >
            {title}
          </Text>
        </View>
        {!isInDoubt && (
          <View>
            <Countdown name={name} status={status} isSmall={step.isSmall} {...words} />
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
  area: { flex: 1, overflow: 'hidden' },
  // Unlike centring by the parent, this never pushes the title out of the top.
  centred: { marginVertical: 'auto' },
  roomy: { paddingVertical: space.sm },
  stack: { gap: space.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flexShrink: 1 },
  warning: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: corners.input },
  warningWords: { fontWeight: '600' },
});
