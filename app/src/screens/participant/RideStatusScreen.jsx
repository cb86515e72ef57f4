import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen.jsx';
import { useNudges } from '../../data/useNudges.js';
import { sizes, space } from '../../theme/index.js';
import { Facts } from './RideStatus/Facts.jsx';
import { RiderButtons } from './RideStatus/RiderButtons.jsx';
import { RideSheet } from './RideStatus/RideSheet.jsx';
import { StatusBlock } from './RideStatus/StatusBlock.jsx';
import { TopBar } from './RideStatus/TopBar.jsx';
import { Calls } from './shared/Calls.jsx';
import { useRide } from './shared/useRide.js';

const CUT_OFF_PHASES = ['signed_out', 'no_consent'];

export function RideStatusScreen() {
  const { ride, status } = useRide();
  const [sheet, setSheet] = useState(null);
  const [seenCheckId, setSeenCheckId] = useState(null);
  useNudges(ride);
  if (!status.participant) return null;

  // Nothing may cover a stop check as it arrives.
  if (status.check && status.check.id !== seenCheckId) {
    setSeenCheckId(status.check.id);
    setSheet(null);
  }

  const hasReasonToCall = status.alert?.isPressing || CUT_OFF_PHASES.includes(status.phase);
  const offersCalls = hasReasonToCall && !status.check;
  return (
    <Screen
      isFixed
      tone={status.check ? 'amber' : 'dark'}
      maxWidth={sizes.formWidth}
      style={styles.screen}
    >
      <TopBar status={status} onOpen={setSheet} />
      <StatusBlock status={status} onOpen={setSheet} />
      <Facts status={status} isSmall={offersCalls} />
      {offersCalls && (
        <Calls event={status.event} kind={status.answer === 'ok' ? 'soft' : 'strong'} />
      )}
      <RiderButtons status={status} onOpen={setSheet} />
      {sheet && <RideSheet name={sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
});
