import { FEED_POLL_EVERY_MS } from '@lanterne/shared/constants';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Loaded } from '../../components/Loaded.jsx';
import { Logo } from '../../components/Logo.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { useEventsQuery } from '../../data/eventsApi.js';
import { useRuntime } from '../../data/runtimeHooks.js';
import { t } from '../../i18n/index.js';
import { space } from '../../theme/index.js';
import { CreateEventSheet } from './Events/CreateEventSheet.jsx';
import { EventList } from './Events/EventList.jsx';
import { Welcome } from './Events/Welcome.jsx';

export function EventsScreen({ navigation }) {
  const { signOut } = useRuntime();
  const [isCreating, setIsCreating] = useState(false);
  const pollingInterval = useIsFocused() ? FEED_POLL_EVERY_MS : 0;
  const query = useEventsQuery(undefined, { pollingInterval });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function open({ id, status }) {
    const screen = status === 'live' || status === 'ended' ? 'Monitor' : 'Setup';
    navigation.navigate('Event', { eventId: id, screen });
  }

  function handleCreated({ id }) {
    setIsCreating(false);
    navigation.navigate('Event', { eventId: id, screen: 'Setup' });
  }

  const startCreating = () => setIsCreating(true);
  return (
    <Screen maxWidth={920}>
      <View style={styles.top}>
        <Logo size={36} />
        <Text variant="heading" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Button
          kind="plain"
          icon={LogOut}
          label={t('common.signOut')}
          onPress={signOut}
          style={styles.signOut}
        />
      </View>
      {query.currentData && query.error && <Notice color="warning" text={t('events.stale')} />}
      <Loaded queries={[query]}>
        {events =>
          events.length === 0 ? (
            <Welcome onCreate={startCreating} />
          ) : (
            <EventList events={events} onOpen={open} onCreate={startCreating} />
          )
        }
      </Loaded>
      {isCreating && (
        <CreateEventSheet onCreated={handleCreated} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  signOut: { paddingHorizontal: space.sm },
});
