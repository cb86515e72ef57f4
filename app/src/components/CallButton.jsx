import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useDevices } from '../data/runtimeHooks.js';
import { t } from '../i18n/index.js';
import { Button } from './Button.jsx';
import { CopyButton } from './CopyButton.jsx';
import { Sheet } from './Sheet.jsx';
import { Text } from './Text.jsx';

/** Dials the number. Where nothing can dial, as on HQ's computer, it shows the number in large type. */
export function CallButton({ phone, label = t('common.call.label'), ...props }) {
  const { sharing } = useDevices();
  const [isShowingNumber, setIsShowingNumber] = useState(false);
  const handlePress = () => sharing.call(phone).catch(() => setIsShowingNumber(true));

  return (
    <>
      <Button icon={Phone} label={label} disabled={!phone} onPress={handlePress} {...props} />
      {isShowingNumber && (
        <Sheet
          title={label}
          footer={<CopyButton isLarge text={phone} />}
          onClose={() => setIsShowingNumber(false)}
        >
          <Text selectable variant="figure">
            {phone}
          </Text>
          <Text color="muted">{t('common.call.cannotDial')}</Text>
        </Sheet>
      )}
    </>
  );
}
