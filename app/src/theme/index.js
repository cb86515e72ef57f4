export { colors, faded, stateColors, tones } from './colors.js';
export { corners, lifts, sizes, space } from './measures.js';
export { tabular, textStyles } from './textStyles.js';
