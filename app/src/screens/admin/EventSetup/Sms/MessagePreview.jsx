import Download from 'lucide-react-native/icons/download';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { DarkCard } from '../../../../components/DarkCard.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useAttempt } from '../../../../components/useAttempt.js';
import { useDevices } from '../../../../data/runtimeHooks.js';
import { t } from '../../../../i18n/index.js';
import { colors, corners, space } from '../../../../theme/index.js';
import { HandOn } from '../HandOn.jsx';
import { faultOf, fillTemplate } from './smsTemplate.js';

export function MessagePreview({ event, template }) {
  const { files } = useDevices();
  const { attempt, problem } = useAttempt();
  const text = fillTemplate(template, event).trim();
  const fault = faultOf(template, event);
  const download = () =>
    files.save({
      name: t('setup.sms.fileName', { code: event.code }),
      mimeType: 'text/plain',
      text,
    });

  const buttons = (
    <>
      <HandOn text={text} disabled={fault !== null} />
      <Button
        isIconOnly
        icon={Download}
        label={t('setup.sms.download')}
        disabled={fault !== null}
        onPress={() => attempt(download)}
      />
    </>
  );
  return (
    <DarkCard buttons={buttons}>
      <Text variant="label" color="muted">
        {t('setup.sms.preview')}
      </Text>
      <View style={styles.bubble}>
        <Text selectable variant="small">
          {text}
        </Text>
      </View>
      <Text variant="small" color="muted">
        {t('setup.sms.sendYourself', { count: text.length })}
      </Text>
      <Notice text={fault ?? problem} />
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  bubble: {
    padding: space.lg,
    borderRadius: corners.row,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.action,
  },
});
