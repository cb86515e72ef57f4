import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useAttempt } from '../useAttempt.js';

/**
 * A react-hook-form form checked by `schema`, which is a route's body wherever one fits. It adds
 * `submit`, `isBusy`, `hasChanges` and `problem`, and puts the server's field errors beside their
 * fields. What was typed stays after any failure.
 */
export function useCheckedForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { attempt, isBusy, problem } = useAttempt();

  async function send(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      for (const [name, message] of Object.entries(error.details?.fields ?? {})) {
        form.setError(name, { message });
      }
      throw error;
    }
  }

  const submit = () => form.handleSubmit(values => isBusy || attempt(() => send(values)))();
  return { ...form, submit, isBusy, problem, hasChanges: form.formState.isDirty };
}
