import { t } from '../../i18n/index.js';

/** What to say beside a form's button, from which the field at fault may have scrolled away. */
export function problemOf({ formState: { errors, isSubmitted }, problem }) {
  if (!isSubmitted) return null;
  return Object.keys(errors).length > 0 ? t('common.errors.checkFields') : problem;
}
