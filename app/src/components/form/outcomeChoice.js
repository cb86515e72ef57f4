import { OUTCOMES } from '@lanterne/shared/constants';
import { t } from '../../i18n/index.js';

/** A NoteSheet's choice of how an alert ended. */
export const OUTCOME_CHOICE = {
  name: 'outcome',
  label: t('alert.steps.resolveAlert.choice'),
  options: OUTCOMES.map(value => ({ value, label: t(`common.outcome.${value}`) })),
};
