import { useAttempt } from '../../../../components/useAttempt.js';
import { usePickedFile } from '../../../../components/usePickedFile.js';
import {
  useChooseCoursePieceMutation,
  useImportCourseMutation,
} from '../../../../data/layoutApi.js';
import { t } from '../../../../i18n/index.js';
import { useQuestion } from '../useQuestion.jsx';

/** The two ways to change an event's course. Both ask first while it is live. */
export function useCourseChange(event) {
  const pickFile = usePickedFile('importCourse');
  const [importCourse] = useImportCourseMutation();
  const [chooseCoursePiece] = useChooseCoursePieceMutation();
  const { attempt, isBusy, problem } = useAttempt();
  const { askIfLive, question } = useQuestion();

  const isAgreed = () =>
    askIfLive(event, {
      title: t('setup.course.live.title'),
      text: t('setup.course.live.text'),
      confirmLabel: t('setup.course.live.confirm'),
    });

  const importFile = () =>
    attempt(async () => {
      const file = await pickFile();
      if (file && (await isAgreed()))
        await importCourse({ id: event.id, bytes: file.bytes }).unwrap();
    });

  const choosePiece = index =>
    attempt(async () => {
      if (await isAgreed()) await chooseCoursePiece({ id: event.id, index }).unwrap();
    });

  return { importFile, choosePiece, isBusy, problem, question };
}
