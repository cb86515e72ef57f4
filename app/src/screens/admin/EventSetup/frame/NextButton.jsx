import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Button } from '../../../../components/Button.jsx';
import { t } from '../../../../i18n/index.js';
import { useStep } from '../useStep.js';

export function NextButton({ step }) {
  const { openStep } = useStep();
  const label = t('setup.next', { step: t(`setup.steps.${step}`) });
  return <Button kind="strong" icon={ArrowRight} label={label} onPress={() => openStep(step)} />;
}
