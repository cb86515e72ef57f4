import { joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';

/** All but their name, on one line. */
export const describeGuardianship = ({ relationship, phone, basis, guardianBib }) =>
  joinFacts(
    relationship,
    phone,
    t(`guardian.basis.${basis}`),
    guardianBib && t('guardian.bib', { bib: guardianBib }),
  );
