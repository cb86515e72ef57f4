import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/Text.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { colors, space } from '../../../../theme/index.js';
import { BackButton } from './BackButton.jsx';

/**
 * A step that scrolls. `aside` is a second column at HQ, and follows the children on a phone,
 * where `title` and a way back take the place of HQ's tabs.
 */
export function StepPage({ title, aside, footer, children }) {
  const isWide = useIsWide();
  const margins = isWide ? styles.wideMargins : styles.margins;

  return (
    <>
      {!isWide && (
        <View style={[styles.header, margins]}>
          <BackButton />
          <Text role="heading" variant="title" style={styles.fill}>
            {title}
          </Text>
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, margins, isWide && styles.sideBySide]}
      >
        <View style={[styles.column, isWide && styles.fill]}>{children}</View>
        {aside && <View style={[styles.column, isWide && styles.aside]}>{aside}</View>}
      </ScrollView>
      {footer && <View style={[styles.footer, margins]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  margins: { paddingHorizontal: space.xl },
  wideMargins: { paddingHorizontal: space.section },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  page: {
    rowGap: space.section,
    columnGap: space.page,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
  sideBySide: { flexGrow: 1, flexDirection: 'row' },
  column: { gap: space.lg },
  aside: { width: '31%' },
  footer: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.rule },
});
