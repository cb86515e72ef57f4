import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space, tones } from '../theme/index.js';
import { Tone } from './Tone.jsx';
import { useIsWide } from './useIsWide.js';

/** Screens stay mounted out of sight, so each sets the status bar whenever it comes into view. */
function useStatusBar(tone) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const paint = () => StatusBar.setBarStyle(tone === 'dark' ? 'light-content' : 'dark-content');
    if (navigation?.isFocused() ?? true) paint();
    return navigation?.addListener('focus', paint);
  }, [navigation, tone]);
}

/**
 * A screen's ground and margins, clear of the system bars and the keyboard. It scrolls unless
 * `isFixed`, which suits a screen with a list of its own. `footer` stays below the scrolling part.
 */
export function Screen({
  tone = 'light',
  isFixed,
  maxWidth = sizes.pageWidth,
  footer,
  style,
  children,
}) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const column = [styles.column, useIsWide() && styles.roomy, { maxWidth }];
  useStatusBar(tone);

  return (
    <Tone name={tone}>
      <View
        style={[
          styles.fill,
          {
            backgroundColor: tones[tone].ground,
            paddingTop: top,
            paddingRight: right,
            paddingBottom: bottom,
            paddingLeft: left,
          },
        ]}
      >
        <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
          {isFixed ? (
            <View style={[styles.fill, column, style]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.grow, column, style]}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={[column, styles.footer]}>{footer}</View>}
        </KeyboardAvoidingView>
      </View>
    </Tone>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center', gap: space.lg, padding: space.xl },
  roomy: { padding: space.section },
  footer: { gap: space.sm, paddingTop: space.sm },
});
