import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Heading } from '../../../components/Heading.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { useNow } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { statusFinder } from '../shared/personStatus.js';
import { AddSheet } from './AddSheet.jsx';
import { EmptyRoster } from './EmptyRoster.jsx';
import { ImportOutcome } from './importing/ImportOutcome.jsx';
import { TemplateButton } from './importing/TemplateButton.jsx';
import { useRosterImport } from './importing/useRosterImport.js';
import { ParticipantSheet } from './ParticipantSheet.jsx';
import { RosterList } from './RosterList.jsx';

const RECHECK_EVERY_MS = 10_000;

export function Roster({ event, participants, alerts }) {
  const isWide = useIsWide();
  const statusOf = statusFinder(alerts, useNow(RECHECK_EVERY_MS));
  const importing = useRosterImport(event.id);
  const [isAdding, setIsAdding] = useState(false);
  const [openId, setOpenId] = useState(null);

  const opened = participants.find(({ id }) => id === openId);
  const isEmpty = participants.length === 0;
  const isIconOnly = !isWide && !isEmpty;
  const open = ({ id }) => setOpenId(id);

  const importButton = (
    <Button
      kind="action"
      icon={Upload}
      label={t('roster.import.start')}
      isIconOnly={isIconOnly}
      isBusy={importing.isBusy}
      onPress={importing.start}
    />
  );
  const addButton = (
    <Button
      icon={Plus}
      label={t('roster.add.title')}
      isIconOnly={isIconOnly}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <>
      {isEmpty ? (
        <EmptyRoster event={event}>
          {importButton}
          {addButton}
        </EmptyRoster>
      ) : (
        <RosterList event={event} participants={participants} statusOf={statusOf} onOpen={open}>
          <Heading label={isWide && event.name} title={t('common.sections.Roster')}>
            {isWide && <TemplateButton />}
            {addButton}
            {importButton}
          </Heading>
        </RosterList>
      )}
      <ImportOutcome importing={importing} event={event} />
      {isAdding && <AddSheet event={event} onClose={() => setIsAdding(false)} />}
      {opened && (
        <ParticipantSheet
          participant={opened}
          status={statusOf(opened)}
          event={event}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
