import { routes } from '@lanterne/shared/api';
import { useState } from 'react';
import { useCheckedForm } from '../../components/form/useCheckedForm.js';
import { useRuntime } from '../../data/runtimeHooks.js';
import { useSignInParticipantMutation, useSignInStaffMutation } from '../../data/signInApi.js';

const SCHEMAS = {
  participant: routes.signInParticipant.body.omit({ deviceId: true }),
  responder: routes.signInStaff.body,
};

/** One form for both roles, so that switching keeps what was typed. */
export function useSignInForm(role) {
  const { session, ride } = useRuntime();
  const calls = {
    participant: useSignInParticipantMutation(),
    responder: useSignInStaffMutation(),
  };
  const [signIn, { error }] = calls[role];
  const [triedAs, setTriedAs] = useState(null);

  const form = useCheckedForm({
    schema: SCHEMAS[role],
    defaultValues: { eventCode: '', bib: '', name: '', staffCode: '' },
    async onSubmit(typed) {
      setTriedAs(role);
      const device = role === 'participant' ? { deviceId: await ride.deviceId() } : {};
      await session.set({ role, ...(await signIn({ ...typed, ...device }).unwrap()) });
    },
  });
  return { form, problem: triedAs === role ? form.problem : null, problemCode: error?.code };
}
