import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { Confirm } from '../../../../components/Confirm.jsx';
import { Figure } from '../../../../components/Figure.jsx';
import { Checkbox } from '../../../../components/form/Checkbox.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { Sheet } from '../../../../components/Sheet.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useCreateMissingGuardianLinksMutation } from '../../../../data/consentApi.js';
import { useDevices } from '../../../../data/runtimeHooks.js';
import { t } from '../../../../i18n/index.js';
import { colors, corners, space } from '../../../../theme/index.js';
import { guardianStandingOf } from '../../shared/personStatus.js';
import { LinkFiles } from './LinkFiles.jsx';
import { LocalAddressNotice } from './LocalAddressNotice.jsx';

function WhomToAsk({ minors, isBusy, onMake }) {
  const [includeAsked, setIncludeAsked] = useState(false);
  const countOf = (...standings) =>
    minors.filter(minor => standings.includes(guardianStandingOf(minor))).length;
  const counts = {
    unasked: countOf('missing'),
    unanswered: countOf('asked'),
    saidNo: countOf('refused', 'withdrawn'),
  };
  const count = counts.unasked + (includeAsked ? counts.unanswered : 0);

  return (
    <>
      <Text color="muted">
        {t(countOf('missing', 'asked') > 0 ? 'guardian.bulk.text' : 'guardian.bulk.nobody')}
      </Text>
      <View style={styles.counts}>
        {Object.entries(counts).map(([name, value]) => (
          <Figure
            key={name}
            label={t(`guardian.bulk.${name}`)}
            value={value}
            style={styles.count}
          />
        ))}
      </View>
      {counts.unanswered > 0 && (
        <Checkbox
          label={t('guardian.bulk.includeAsked')}
          value={includeAsked}
          onChange={setIncludeAsked}
        />
      )}
      <LocalAddressNotice />
      <Button
        isLarge
        kind="action"
        label={t('guardian.bulk.make', { count })}
        disabled={count === 0}
        isBusy={isBusy}
        onPress={() => onMake({ includeAsked })}
      />
    </>
  );
}

export function AskGuardiansSheet({ minors, event, onClose }) {
  const { serverUrl } = useDevices().network;
  const [createLinks, { data: made, error, isLoading }] = useCreateMissingGuardianLinksMutation();
  const [isTaken, setIsTaken] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const hasLinks = made?.count > 0;
  const wouldLoseLinks = isLoading || (hasLinks && !isTaken);

  return (
    <Sheet
      label={t('guardian.title')}
      title={hasLinks ? t('guardian.bulk.ready', { count: made.count }) : t('guardian.bulk.title')}
      onClose={wouldLoseLinks ? () => setIsLeaving(true) : onClose}
    >
      <Notice text={error?.message} />
      {hasLinks ? (
        <LinkFiles made={made} event={event} onTaken={() => setIsTaken(true)} />
      ) : (
        <WhomToAsk
          minors={minors}
          isBusy={isLoading}
          onMake={choice => createLinks({ id: event.id, serverUrl, ...choice })}
        />
      )}
      {isLeaving && (
        <Confirm
          title={t('guardian.bulk.unsavedTitle')}
          text={t('guardian.bulk.unsavedText')}
          confirmLabel={t('guardian.bulk.unsavedConfirm')}
          onConfirm={onClose}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.lg,
    borderRadius: corners.row,
    backgroundColor: colors.row,
  },
  count: { flexGrow: 1 },
});
