import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../../../components/Button.jsx';
import { CopyButton } from '../../../../components/CopyButton.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useDevices } from '../../../../data/runtimeHooks.js';
import { t } from '../../../../i18n/index.js';
import { colors, corners, space } from '../../../../theme/index.js';
import { LocalAddressNotice } from './LocalAddressNotice.jsx';

export function LinkHandout({ link }) {
  return (
    <>
      <Text color="muted">{t('guardian.link.caution')}</Text>
      <View style={styles.handout}>
        <View accessible role="img" aria-label={t('guardian.link.qr')} style={styles.code}>
          <QRCode value={link.url} size={164} color={colors.ink} />
        </View>
        <Text selectable variant="small" style={styles.message}>
          {link.message}
        </Text>
      </View>
      <LocalAddressNotice />
    </>
  );
}

export function LinkActions({ link }) {
  const { sharing } = useDevices();
  return (
    <View style={styles.actions}>
      <CopyButton
        isLarge
        kind="action"
        label={t('guardian.link.copy')}
        text={link.message}
        style={styles.copy}
      />
      {sharing.canShare && (
        <Button
          isLarge
          icon={Share2}
          label={t('common.share')}
          onPress={() => sharing.share(link.message)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  handout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: corners.row,
    backgroundColor: colors.row,
  },
  code: { padding: space.lg, borderRadius: corners.input, backgroundColor: colors.white },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200, minWidth: 0 },
  actions: { flexDirection: 'row', gap: space.sm },
  copy: { flex: 1 },
});
