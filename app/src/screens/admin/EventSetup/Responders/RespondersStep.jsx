import Cross from 'lucide-react-native/icons/cross';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { EmptyState } from '../../../../components/EmptyState.jsx';
import { Heading } from '../../../../components/Heading.jsx';
import { Loaded } from '../../../../components/Loaded.jsx';
import { useRespondersQuery } from '../../../../data/eventQueries.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { StepPage } from '../frame/StepPage.jsx';
import { ResponderRow } from './ResponderRow.jsx';
import { ResponderSheet } from './ResponderSheet.jsx';
import { SignInGuide } from './SignInGuide.jsx';

const NEW = 'new';

export function RespondersStep({ event }) {
  const query = useRespondersQuery(event.id);
  const [openId, setOpenId] = useState(null);
  const opened = query.currentData?.find(({ id }) => id === openId);
  const addButton = (
    <Button
      kind="action"
      icon={Plus}
      label={t('setup.responders.add')}
      onPress={() => setOpenId(NEW)}
    />
  );

  return (
    <StepPage title={t('setup.steps.responders')} aside={<SignInGuide event={event} />}>
      <Loaded queries={[query]}>
        {responders =>
          responders.length === 0 ? (
            <EmptyState
              icon={Cross}
              title={t('setup.responders.emptyTitle')}
              text={t('setup.responders.emptyText')}
            >
              {addButton}
            </EmptyState>
          ) : (
            <>
              <Heading
                variant="heading"
                title={t('setup.checklist.counts.responders', { count: responders.length })}
              >
                {addButton}
              </Heading>
              <View style={styles.rows}>
                {responders.map(responder => (
                  <ResponderRow
                    key={responder.id}
                    event={event}
                    responder={responder}
                    onPress={() => setOpenId(responder.id)}
                  />
                ))}
              </View>
            </>
          )
        }
      </Loaded>
      {(opened || openId === NEW) && (
        <ResponderSheet event={event} responder={opened} onClose={() => setOpenId(null)} />
      )}
    </StepPage>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
});
