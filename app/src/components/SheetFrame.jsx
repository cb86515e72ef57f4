import X from 'lucide-react-native/icons/x';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { t } from '../i18n/index.js';
import { colors, corners, lifts, sizes, space, tones } from '../theme/index.js';
import { Button } from './Button.jsx';
import { Heading } from './Heading.jsx';
import { SheetModal } from './SheetModal.jsx';
import { Tone } from './Tone.jsx';
import { useIsWide } from './useIsWide.js';

/** The white card of Sheet and Confirm: up from the bottom on a phone, centred at HQ. */
export function SheetFrame({ label, title, footer, width = sizes.formWidth, onClose, children }) {
  const isWide = useIsWide();

  return (
    <SheetModal title={title} onClose={onClose}>
      <SafeAreaProvider>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.stage}>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.stage, isWide ? styles.centred : styles.docked]}
          >
            <Tone name="light">
              <SafeAreaView
                edges={['bottom']}
                style={[styles.card, isWide && styles.floating, { maxWidth: width }]}
              >
                <View style={styles.header}>
                  <View style={styles.title}>
                    <Heading label={label} title={title} variant="title" />
                  </View>
                  <Button isIconOnly icon={X} label={t('common.close')} onPress={onClose} />
                </View>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                  {children}
                </ScrollView>
                {footer && <View style={styles.footer}>{footer}</View>}
              </SafeAreaView>
            </Tone>
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
  docked: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: space.lg },
  centred: { alignItems: 'center', justifyContent: 'center', marginVertical: space.xxl },
  card: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colors.white,
  },
  floating: { borderRadius: corners.sheet, ...lifts.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.xl,
    paddingBottom: space.md,
  },
  title: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
  body: { gap: space.lg, padding: space.xl, paddingTop: space.xs, paddingBottom: space.lg },
  footer: {
    gap: space.sm,
    padding: space.xl,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: tones.light.rule,
  },
});
