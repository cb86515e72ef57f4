import { Button } from '../../../components/Button.jsx';
import { t } from '../../../i18n/index.js';
import { NotTracked } from './NotTracked.jsx';
import { SignOutButton } from './SignOutButton.jsx';

export function Declined({ participant, onReconsider }) {
  return (
    <NotTracked
      participant={participant}
      title={t('consent.declined.title')}
      text={t('consent.declined.text')}
    >
      <Button
        isLarge
        kind="action"
        label={t('consent.declined.reconsider')}
        onPress={onReconsider}
      />
      <SignOutButton />
    </NotTracked>
  );
}
