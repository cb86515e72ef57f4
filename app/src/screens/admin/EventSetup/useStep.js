import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

export const STEPS = ['checklist', 'details', 'course', 'places', 'responders', 'sms'];

/** Tabs record no visit when only the params change, so Back would skip every step. */
const visit = (route, params) => state =>
  CommonActions.reset({
    ...state,
    routes: state.routes.map(each => (each.key === route.key ? { ...each, params } : each)),
    history: [
      ...state.history.slice(0, -1),
      { type: 'route', key: route.key, params: route.params },
      { type: 'route', key: route.key, params },
    ],
  });

/** The step of Setup that is open. It is a route param, so it is part of HQ's address. */
export function useStep() {
  const navigation = useNavigation();
  const route = useRoute();
  const step = STEPS.includes(route.params?.step) ? route.params.step : 'checklist';

  return {
    step,
    /** The roster is a step of the checklist, and a section of its own. */
    openStep(next, rosterParams) {
      if (next === 'roster') navigation.navigate('Roster', rosterParams);
      else if (next !== step) navigation.dispatch(visit(route, { step: next }));
    },
    closeStep() {
      const isFromSetup = navigation.getState().history.at(-2)?.key === route.key;
      if (isFromSetup) navigation.goBack();
      else navigation.setParams({ step: 'checklist' });
    },
  };
}
