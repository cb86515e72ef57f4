import { DarkCard } from '../../../../components/DarkCard.jsx';
import { Figure } from '../../../../components/Figure.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { t } from '../../../../i18n/index.js';
import { NextButton } from '../frame/NextButton.jsx';

export function SignInGuide({ event }) {
  const isWide = useIsWide();
  return (
    <>
      <DarkCard>
        <Figure label={t('setup.eventCode')} value={event.code} />
        <Text variant="strong">{t('setup.responders.guideTitle')}</Text>
        <Text color="muted">{t('setup.responders.guide')}</Text>
      </DarkCard>
      {isWide && <NextButton step="checklist" />}
    </>
  );
}
