import { useAttempt } from '../../../../components/useAttempt.js';
import { useAlertStepMutation } from '../../../../data/alertsApi.js';

/** `send(helper)` dispatches a responder or a post, and gives whether that succeeded. */
export function useDispatchAlert(alert) {
  const [takeStep] = useAlertStepMutation();
  const { attempt, isBusy, problem } = useAttempt();

  function send({ type, id }) {
    const helper = type === 'post' ? { staffPostId: id } : { responderId: id };
    return attempt(() => takeStep({ step: 'dispatchAlert', alert, ...helper }).unwrap());
  }

  return { send, isBusy, problem };
}
