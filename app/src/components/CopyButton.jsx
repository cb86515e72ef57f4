import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useDevices } from '../data/runtimeHooks.js';
import { t } from '../i18n/index.js';
import { Button } from './Button.jsx';

const RESULT_SHOWN_MS = 2000;

export function CopyButton({ text, label = t('common.copy'), ...props }) {
  const { sharing } = useDevices();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!result) return undefined;
    const timer = setTimeout(() => setResult(null), RESULT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [result]);

  const handlePress = () =>
    sharing.copy(text).then(
      () => setResult('copied'),
      () => setResult('notCopied'),
    );

  return (
    <Button
      icon={result === 'copied' ? Check : Copy}
      label={result ? t(`common.${result}`) : label}
      onPress={handlePress}
      {...props}
    />
  );
}
