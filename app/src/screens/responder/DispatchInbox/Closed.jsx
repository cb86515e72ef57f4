// The two ways in which the inbox closes.
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '../../../components/Button.jsx';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { CallHq } from './CallHq.jsx';
import { PlainPage } from './PlainPage.jsx';
import { SignOutButton } from './SignOutButton.jsx';

export function Over({ status }) {
  return (
    <PlainPage
      status={status}
      icon={Flag}
      color="accent"
      title={t('inbox.over.title')}
      text={t('inbox.over.text')}
      footer={
        <>
          <SignOutButton kind="strong" status={status} />
          <CallHq event={status.event} />
        </>
      }
    />
  );
}

export function SignedOut({ status }) {
  const { signOut } = useRuntime();
  return (
    <PlainPage
      status={status}
      icon={KeyRound}
      color="signal"
      title={t('inbox.signedOut.title')}
      text={t('inbox.signedOut.text', { context: status.signedOutBy })}
      footer={
        <>
          <Button isLarge kind="action" label={t('common.signInAgain')} onPress={signOut} />
          <CallHq event={status.event} />
        </>
      }
    />
  );
}
