import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Row } from '../../../components/Row.jsx';
import { useAttempt } from '../../../components/useAttempt.js';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { stateColors } from '../../../theme/index.js';

const NEEDED_ON_DUTY = ['location', 'notices', 'restriction', 'saver', 'voice'];

export const problemsOf = ({ failingChecks }) =>
  failingChecks.filter(name => NEEDED_ON_DUTY.includes(name));

/** Whatever could keep an assignment from waking this phone, each with its remedy. */
export function PhoneProblems({ status }) {
  const { duty } = useRuntime();
  const { attempt, problem } = useAttempt();

  return (
    <>
      <Notice text={problem} />
      {problemsOf(status).map(name => (
        <Row
          key={name}
          bar={stateColors.signalLost}
          title={t(`inbox.checks.${name}.title`)}
          detail={t(`inbox.checks.${name}.text`)}
        >
          <Button
            kind="strong"
            label={t('inbox.checks.fix')}
            aria-label={t('inbox.checks.fixLabel', { problem: t(`inbox.checks.${name}.title`) })}
            onPress={() => attempt(() => duty.mend(name))}
          />
        </Row>
      ))}
    </>
  );
}
