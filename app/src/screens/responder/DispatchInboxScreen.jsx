import { useState } from 'react';
import { useRuntime, useSubscribed } from '../../data/runtimeHooks.js';
import { useNudges } from '../../data/useNudges.js';
import { Assignment } from './DispatchInbox/Assignment.jsx';
import { Over, SignedOut } from './DispatchInbox/Closed.jsx';
import { MenuSheet } from './DispatchInbox/MenuSheet.jsx';
import { OffDuty } from './DispatchInbox/OffDuty.jsx';
import { StepSheet } from './DispatchInbox/StepSheet.jsx';
import { Waiting } from './DispatchInbox/Waiting.jsx';

function pageFor({ signedOutBy, assignment, isOver, isOnDuty }) {
  if (signedOutBy) return SignedOut;
  if (assignment) return Assignment;
  if (isOver) return Over;
  return isOnDuty ? Waiting : OffDuty;
}

export function DispatchInboxScreen() {
  const { duty } = useRuntime();
  const status = useSubscribed(duty);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Held here, so that a half-typed note outlives the assignment that it is about.
  const [step, setStep] = useState(null);
  const [seenKey, setSeenKey] = useState();
  useNudges(duty);
  if (!status) return null;

  // The menu must not cover an assignment as it arrives.
  const key = status.assignment?.key;
  if (key !== seenKey) {
    setSeenKey(key);
    setIsMenuOpen(false);
  }

  const Page = pageFor(status);
  return (
    <>
      <Page status={status} onMenu={() => setIsMenuOpen(true)} onStep={setStep} />
      {isMenuOpen && <MenuSheet status={status} onClose={() => setIsMenuOpen(false)} />}
      {step && (
        <StepSheet {...step} isGone={step.assignment.key !== key} onClose={() => setStep(null)} />
      )}
    </>
  );
}
