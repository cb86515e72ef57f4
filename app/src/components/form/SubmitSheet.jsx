import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';
import { Sheet } from '../Sheet.jsx';
import { problemOf } from './problemOf.js';

/** A sheet around a checked form, with its one button and the reason for a failure at the foot. */
export function SubmitSheet({ form, submitLabel, ...sheet }) {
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
