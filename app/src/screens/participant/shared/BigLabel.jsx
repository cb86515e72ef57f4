import { Text } from '../../../components/Text.jsx';
import { sizes, space } from '../../../theme/index.js';

/** The shape of the rider's two buttons. Its height is fixed, so that neither ever moves. */
export const bigButton = {
  height: sizes.riderButton,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: space.section,
  overflow: 'hidden',
};

export function BigLabel({ label, hint, color }) {
  return (
    <>
      <Text selectable={false} variant="display" maxFontSizeMultiplier={1.3} style={{ color }}>
        {label}
      </Text>
      {Boolean(hint) && (
        <Text selectable={false} variant="strong" maxFontSizeMultiplier={1.4} style={{ color }}>
          {hint}
        </Text>
      )}
    </>
  );
}
