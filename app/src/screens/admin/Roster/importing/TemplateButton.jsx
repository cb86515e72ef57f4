import { ServerFileButton } from '../../../../components/ServerFileButton.jsx';
import { t } from '../../../../i18n/index.js';

export function TemplateButton() {
  return (
    <ServerFileButton
      kind="plain"
      route="getRosterTemplate"
      name={t('roster.template.fileName')}
      label={t('roster.template.download')}
    />
  );
}
