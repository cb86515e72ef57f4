import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { Button } from '../../../../components/Button.jsx';
import { t } from '../../../../i18n/index.js';
import { useStep } from '../useStep.js';

export function BackButton(props) {
  const { closeStep } = useStep();
  return (
    <Button isIconOnly icon={ArrowLeft} label={t('common.back')} onPress={closeStep} {...props} />
  );
}
