import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';

/** The foot of a step's form: how to save its changes, or that they are saved. */
export function SaveBar({ form }) {
  const isWide = useIsWide();
  if (!form.hasChanges) return <Notice color="good" text={t('setup.saved')} />;

  // The field at fault may have scrolled out of sight.
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  return (
    <View style={[styles.bar, isWide && styles.inLine]}>
      <Notice
        text={hasErrors ? t('setup.checkFields') : form.problem}
        style={isWide && styles.fill}
      />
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
