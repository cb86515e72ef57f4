import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Segmented } from '../../../components/form/Segmented.jsx';
import { Heading } from '../../../components/Heading.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { useNow } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { RollCall } from './RollCall.jsx';
import { StartBoard } from './StartBoard.jsx';

const START = { value: 'start', label: t('rollCall.startBoard'), Board: StartBoard };
const ROLL = { value: 'roll', label: t('common.sections.RollCall'), Board: RollCall };
const BOARDS = [START, ROLL];

/** Opens on the start board before the gun and on the roll call after it. */
export function Boards({ records }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const isWide = useIsWide();
  const now = useNow();
  // Decided once, so that the gun does not take the board away in the middle of a call.
  const [usual] = useState(now < Date.parse(records.event.startAt) ? START : ROLL);
  const { value, label, Board } = BOARDS.find(board => board.value === params?.board) ?? usual;

  const choice = (
    <Segmented
      label={t('rollCall.board')}
      options={BOARDS}
      value={value}
      onChange={board => navigation.setParams({ board, show: undefined, sort: undefined })}
      style={isWide && styles.choice}
    />
  );
  return (
    <Board records={records} now={now}>
      {isWide ? (
        <Heading label={records.event.name} title={label}>
          {choice}
        </Heading>
      ) : (
        choice
      )}
    </Board>
  );
}

const styles = StyleSheet.create({
  choice: { width: 260 },
});
