import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { Button } from '../../../../components/Button.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { Sheet } from '../../../../components/Sheet.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useCreateGuardianLinkMutation } from '../../../../data/consentApi.js';
import { useDevices } from '../../../../data/runtimeHooks.js';
import { formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { LinkActions, LinkHandout } from './LinkHandout.jsx';

/** A first link is made at once. Replacing one asks first, in the sheet that then shows the new one. */
export function LinkButton({ participant, style }) {
  const { serverUrl } = useDevices().network;
  const [createLink, { data: link, error, isLoading, reset }] = useCreateGuardianLinkMutation();
  const [purpose, setPurpose] = useState(null);
  const offered = participant.guardianAskedAt ? 'replace' : 'make';
  const create = () => createLink({ id: participant.id, serverUrl });

  async function handlePress() {
    if (offered === 'make') await create();
    setPurpose(offered);
  }

  function handleClose() {
    setPurpose(null);
    reset();
  }

  return (
    <>
      <Button
        icon={QrCode}
        label={t(`guardian.link.${offered}`)}
        isBusy={isLoading}
        onPress={handlePress}
        style={style}
      />
      {purpose && (
        <Sheet
          label={formatPerson(participant)}
          title={t('guardian.link.title')}
          footer={
            link ? (
              <LinkActions link={link} />
            ) : (
              <Button
                isLarge
                kind="strong"
                label={t(`guardian.link.${purpose}`)}
                isBusy={isLoading}
                onPress={create}
              />
            )
          }
          onClose={handleClose}
        >
          {link && <LinkHandout link={link} />}
          {!link && purpose === 'replace' && (
            <Text color="muted">{t('guardian.link.replaceText')}</Text>
          )}
          <Notice text={error?.message} />
        </Sheet>
      )}
    </>
  );
}
