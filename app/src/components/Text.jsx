import { Text as NativeText } from 'react-native';
import { textStyles } from '../theme/index.js';
import { useTone } from './Tone.jsx';

/** `variant` names a text style of the theme, and `color` a colour of the current tone. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const tone = useTone();
  return <NativeText style={[textStyles[variant], { color: tone[color] }, style]} {...props} />;
}
