import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Heading } from '../../../components/Heading.jsx';
import { Text } from '../../../components/Text.jsx';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { EventRow } from './EventRow.jsx';
import { groupEvents } from './groupEvents.js';

export function EventList({ events, onOpen, onCreate }) {
  return (
    <>
      <Heading title={t('events.title')}>
        <Button kind="action" icon={Plus} label={t('events.new')} onPress={onCreate} />
      </Heading>
      {groupEvents(events).map(group => (
        <View key={group.name} style={styles.group}>
          <Text variant="label" color="muted">
            {t(`events.groups.${group.name}`)}
          </Text>
          {group.events.map(event => (
            <EventRow key={event.id} event={event} onPress={() => onOpen(event)} />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md, marginTop: space.sm },
});
