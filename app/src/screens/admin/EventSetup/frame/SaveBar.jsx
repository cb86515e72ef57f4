import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { problemOf } from '../../../../components/form/problemOf.js';
import { Notice } from '../../../../components/Notice.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';

/** The foot of a step's form: how to save its changes, or that they are saved. */
export function SaveBar({ form }) {
  const isWide = useIsWide();
  if (!form.hasChanges) return <Notice color="good" text={t('setup.saved')} />;

  return (
    <View style={[styles.bar, isWide && styles.inLine]}>
      <Notice text={problemOf(form)} style={isWide && styles.fill} />
      <View style={[styles.bar, styles.inLine]}>
        <Button label={t('common.discard.confirm')} onPress={() => form.reset()} />
        <Button
          kind="action"
          label={t('setup.saveChanges')}
          isBusy={form.isBusy}
          onPress={form.submit}
          style={!isWide && styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  inLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  fill: { flex: 1 },
});
