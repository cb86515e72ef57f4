import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AWAY } from './alertRows.js';
import { callKeyOf, isUntrackedChild } from './calls.js';
import { useWatch } from './watchHooks.js';

/**
 * Opens things on the Live Monitor. Call these only from a press: they silence the alarm and tell
 * the rider that HQ has seen the alert, which a reloaded address must not do.
 */
export function useOpen() {
  const navigation = useNavigation();
  const { setAnswered } = useWatch();

  return useMemo(() => {
    const answer = calls => setAnswered(keys => new Set([...keys, ...calls.map(callKeyOf)]));

    function show(selection, calls = []) {
      if (calls.length > 0) answer(calls);
      navigation.navigate('Monitor', selection);
    }

    const alert = opened => show({ alertId: opened.id }, [opened]);
    // A dead zone is known by its newest alert, which is the last to close by itself.
    const crowd = ({ key, alerts }) =>
      show({ crowd: key === AWAY ? key : alerts.at(-1).id }, alerts);
    return {
      answer,
      alert,
      row: row => (row.alerts.length === 1 ? alert(row.alerts[0]) : crowd(row)),
      participant: person => show({ participantId: person.id }, [person].filter(isUntrackedChild)),
      list: list => show({ list }),
      nothing: () => show({}),
    };
  }, [navigation, setAnswered]);
}
