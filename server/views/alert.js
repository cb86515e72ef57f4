import { omit, pick } from 'es-toolkit';

export function alertView(alert) {
  const { guardian, ...participant } = alert.participant;
  const hasGuardian = participant.isMinor && guardian !== null;
  return {
    ...omit(alert, ['acceptDueAt']),
    participant: {
      ...participant,
      guardian: hasGuardian ? pick(guardian, ['name', 'phone']) : null,
    },
  };
}
