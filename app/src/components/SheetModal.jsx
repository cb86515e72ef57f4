import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

const SetUpperSheets = createContext(null);

/** Draws a sheet, and over it those that are opened from it. */
function SheetPile({ children }) {
  const [upperSheets, setUpperSheets] = useState({});
  const layers = Object.entries(upperSheets);

  return (
    <SetUpperSheets value={setUpperSheets}>
      {children}
      {layers.map(([id, sheet], index) => (
        <View
          key={id}
          collapsable={false}
          aria-modal={index === layers.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {sheet}
        </View>
      ))}
    </SetUpperSheets>
  );
}

/** Hands its children to the pile. */
function UpperSheet({ children }) {
  const setUpperSheets = useContext(SetUpperSheets);
  const id = useId();

  useLayoutEffect(() => {
    setUpperSheets(sheets => ({ ...sheets, [id]: children }));
  }, [setUpperSheets, id, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setUpperSheets(({ [id]: closed, ...others }) => others);
  }, [setUpperSheets, id]);

  return null;
}

/**
 * Lifts a sheet over the screen. When two stacked modals close together, iOS dismisses only the
 * upper one, and the lower stays, unseen, and takes every touch. There, they share the first's.
 */
export function SheetModal({ title, onClose, children }) {
  if (useContext(SetUpperSheets)) return <UpperSheet>{children}</UpperSheet>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      accessibilityRole="dialog"
      aria-label={title}
      onRequestClose={onClose}
    >
      {Platform.OS === 'ios' ? <SheetPile>{children}</SheetPile> : children}
    </Modal>
  );
}
