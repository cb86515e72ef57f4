import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { Text } from '../../../../components/Text.jsx';
import { formatAgo, formatDistance, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { colors, corners, space, tabular } from '../../../../theme/index.js';
import { PanelSection } from '../detail/Panel.jsx';
import { useScene } from '../SceneProvider.jsx';

function describeHelper({ type, role, available, alertId, lastFixAt }, now) {
  if (type === 'post') return t('alert.helpers.post');
  const withRole = fact => joinFacts(t(`common.responderRole.${role}`), fact);
  if (alertId) return withRole(t('alert.helpers.busy'));
  if (!available) return withRole(t('alert.helpers.offDuty'));
  return withRole(lastFixAt ? formatAgo(lastFixAt, now) : t('alert.helpers.unseen'));
}

function Helper({ helper, isFirstChoice, dispatch }) {
  const { now } = useScene();
  const { name, distanceM, alertId } = helper;
  return (
    <View style={styles.helper}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="muted">
          {describeHelper(helper, now)}
        </Text>
      </View>
      {distanceM !== null && (
        <Text variant="strong" style={tabular}>
          {formatDistance(distanceM)}
        </Text>
      )}
      <Button
        kind={isFirstChoice ? 'action' : 'soft'}
        label={t('alert.helpers.dispatch')}
        aria-label={t('alert.helpers.dispatchNamed', { name })}
        disabled={dispatch.isBusy || Boolean(alertId)}
        onPress={() => dispatch.send(helper)}
        style={[styles.send, !isFirstChoice && styles.onRow]}
      />
    </View>
  );
}

function titleOf({ nearest, lat }) {
  if (lat === null || nearest.length === 0) return t('alert.helpers.available');
  return t(nearest[0].type === 'post' ? 'alert.helpers.posts' : 'alert.helpers.nearest');
}

/** Whom HQ can send: the nearest three, and anyone else on request. */
export function Helpers({ detail, dispatch }) {
  const [showsOthers, setShowsOthers] = useState(false);
  const isNotSent = ({ id }) => id !== (detail.responderId ?? detail.staffPostId);
  const nearest = detail.nearest.filter(isNotSent);
  const others = detail.others.filter(isNotSent);

  return (
    <PanelSection title={titleOf(detail)}>
      {nearest[0]?.type === 'post' && (
        <Text variant="small" color="warning">
          {t('alert.helpers.postsText')}
        </Text>
      )}
      {nearest.length === 0 && <Notice color="warning" text={t('alert.helpers.nobody')} />}
      {nearest.map((helper, index) => (
        <Helper
          key={helper.id}
          helper={helper}
          isFirstChoice={index === 0 && helper.distanceM !== null}
          dispatch={dispatch}
        />
      ))}
      {others.length > 0 && (
        <Button
          kind="plain"
          icon={showsOthers ? ChevronUp : ChevronDown}
          aria-expanded={showsOthers}
          label={t(showsOthers ? 'alert.helpers.hideOthers' : 'alert.helpers.showOthers')}
          onPress={() => setShowsOthers(!showsOthers)}
        />
      )}
      {showsOthers &&
        others.map(helper => <Helper key={helper.id} helper={helper} dispatch={dispatch} />)}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  helper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 6,
    paddingLeft: space.md,
    borderRadius: corners.row,
    backgroundColor: colors.row,
  },
  words: { flex: 1 },
  send: { paddingHorizontal: space.lg },
  onRow: { backgroundColor: colors.white },
});
