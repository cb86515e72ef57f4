import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { t } from '../../../i18n/index.js';
import { SignOutConfirm } from '../shared/SignOutConfirm.jsx';

export function SignOutButton() {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button kind="plain" label={t('common.signOut')} onPress={() => setIsAsking(true)} />
      {isAsking && <SignOutConfirm onClose={() => setIsAsking(false)} />}
    </>
  );
}
