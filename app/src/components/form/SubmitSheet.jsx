import { Notice } from '../Notice.jsx';
import { Sheet } from '../Sheet.jsx';
import { problemOf } from './problemOf.js';
import { SubmitButton } from './SubmitButton.jsx';

/** A sheet around a checked form, with its one button and the reason for a failure at the foot. */
export function SubmitSheet({ form, submitLabel, kind, problem = problemOf(form), ...sheet }) {
  const footer = (
    <>
      <Notice text={problem} />
      <SubmitButton form={form} kind={kind} label={submitLabel} />
    </>
  );
  return <Sheet footer={footer} hasChanges={form.hasChanges} {...sheet} />;
}
