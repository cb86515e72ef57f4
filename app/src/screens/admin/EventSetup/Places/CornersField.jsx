import Undo2 from 'lucide-react-native/icons/undo-2';
import { Button } from '../../../../components/Button.jsx';
import { FieldFrame } from '../../../../components/form/FieldFrame.jsx';
import { Row } from '../../../../components/Row.jsx';
import { t } from '../../../../i18n/index.js';

export function CornersField({ value, error, onChange }) {
  return (
    <FieldFrame
      label={t('setup.places.outline')}
      hint={t('setup.places.outlineHint')}
      error={error}
    >
      <Row title={t('setup.places.corners', { count: value.length })}>
        <Button
          icon={Undo2}
          label={t('setup.places.undo')}
          disabled={value.length === 0}
          onPress={() => onChange(value.slice(0, -1))}
        />
      </Row>
    </FieldFrame>
  );
}
