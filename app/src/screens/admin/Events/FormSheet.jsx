import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { problemOf } from './problemOf.js';

/** A sheet around a checked form, with its one button and the reason for a failure at the foot. */
export function FormSheet({ form, submitLabel, ...sheet }) {
  const footer = (
    <>
      <Notice text={problemOf(form)} />
      <Button
        isLarge
        kind="action"
        label={submitLabel}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
  return <Sheet footer={footer} hasChanges={form.hasChanges} {...sheet} />;
}
