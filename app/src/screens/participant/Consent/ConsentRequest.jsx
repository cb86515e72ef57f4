import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Confirm } from '../../../components/Confirm.jsx';
import { Checkbox } from '../../../components/form/Checkbox.jsx';
import { Heading } from '../../../components/Heading.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { sizes, space } from '../../../theme/index.js';
import { HelpPanel } from './HelpPanel.jsx';
import { LocationBlocked } from './LocationBlocked.jsx';
import { SignOutButton } from './SignOutButton.jsx';
import { Terms } from './Terms.jsx';
import { useAgreement } from './useAgreement.js';
import { WindowCard } from './WindowCard.jsx';

// In larger text, pinned buttons would leave no room to read what they agree to.
const LARGEST_PINNED_SCALE = 1.3;

/** `mayNeedHelp` is for someone whose consent ended, perhaps on the course, or who has an alert. */
export function ConsentRequest({ participant, event, mayNeedHelp, onDeclined }) {
  const { declineConsent } = useRuntime().ride;
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [isReminded, setIsReminded] = useState(false);
  const [isDeclining, setIsDeclining] = useState(false);
  const { agree, cancel, blockedBy, isBusy, problem } = useAgreement({
    guardianConfirmed: isConfirmed,
  });
  const isPinned = useWindowDimensions().fontScale <= LARGEST_PINNED_SCALE;
  const mustConfirm = participant.isMinor && !isConfirmed;

  if (blockedBy)
    return (
      <LocationBlocked
        participant={participant}
        permission={blockedBy}
        onRetry={agree}
        onBack={cancel}
      />
    );

  const answers = (
    <>
      <Notice text={problem} />
      {mustConfirm && isReminded && <Notice color="accent" text={t('consent.confirmFirst')} />}
      {participant.isMinor && (
        <Checkbox label={t('consent.confirm')} value={isConfirmed} onChange={setIsConfirmed} />
      )}
      <Button
        isLarge
        kind="action"
        label={t('consent.agree')}
        isBusy={isBusy}
        onPress={mustConfirm ? () => setIsReminded(true) : agree}
      />
      <View style={styles.waysOut}>
        <Button
          kind="plain"
          label={t('consent.decline.open')}
          onPress={() => setIsDeclining(true)}
        />
        <SignOutButton />
      </View>
    </>
  );
  return (
    <Screen maxWidth={sizes.formWidth} footer={isPinned && answers} style={isPinned && styles.page}>
      <Heading label={event.name} title={t('consent.title')} />
      {mayNeedHelp && <HelpPanel />}
      <WindowCard event={event} />
      <Terms participant={participant} event={event} />
      {!isPinned && answers}
      {isDeclining && (
        <Confirm
          title={t('consent.decline.title')}
          text={t('consent.decline.text')}
          confirmLabel={t('consent.decline.confirm')}
          onConfirm={() => declineConsent().then(onDeclined)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: 0 },
  waysOut: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginBottom: -space.md,
  },
});
