import { createContext, useContext } from 'react';
import { tones } from '../theme/index.js';

const ToneContext = createContext(tones.dark);

/** Tells the components inside which ground they stand on: `dark`, `light` or `amber`. */
export function Tone({ name, children }) {
  return <ToneContext value={tones[name]}>{children}</ToneContext>;
}

export const useTone = () => useContext(ToneContext);
