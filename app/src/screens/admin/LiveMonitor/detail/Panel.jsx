import X from 'lucide-react-native/icons/x';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useTone } from '../../../../components/Tone.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { t } from '../../../../i18n/index.js';
import { colors, space } from '../../../../theme/index.js';
import { useOpen } from '../../EventWatch/useOpen.js';

const LONG_TITLE = 26;

/** The heading and close button of whatever is open on the monitor. `look` is one of looks.js. */
export function Panel({
  look: { icon: Icon, textColor },
  label,
  title,
  problem,
  footer,
  children,
}) {
  const open = useOpen();
  const tone = useTone();
  const isWide = useIsWide();

  return (
    <View role="region" aria-label={title} style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.words}>
          <View style={styles.label}>
            <Icon size={16} color={tone[textColor]} />
            <Text variant="label" color={textColor} numberOfLines={1} style={styles.panel}>
              {label}
            </Text>
          </View>
          <Text
            role="heading"
            aria-level={2}
            variant={isWide && title.length < LONG_TITLE ? 'title' : 'heading'}
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        </View>
        <Button isIconOnly icon={X} label={t('common.close')} onPress={open.nothing} />
      </View>
      <Notice text={problem} style={styles.problem} />
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

export function PanelBody({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

/** The body of a panel that may hold the whole field. It takes a FlatList's props. */
export function PanelList(props) {
  return (
    <FlatList
      windowSize={5}
      initialNumToRender={16}
      contentContainerStyle={styles.list}
      {...props}
    />
  );
}

export function PanelSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={3} variant="label" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** For each button in a panel's ButtonRow. */
export const actionStyle = { flexGrow: 1, paddingHorizontal: space.md };

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingLeft: space.xl,
    paddingRight: space.lg,
    paddingBottom: space.xs,
  },
  words: { flex: 1, gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  problem: { marginHorizontal: space.xl, marginVertical: space.sm },
  body: { gap: space.md, padding: space.xl, paddingTop: space.xs },
  list: { padding: space.md },
  section: { gap: 6 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
});
