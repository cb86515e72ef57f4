import { Button } from '../../../components/Button.jsx';
import { Confirm } from '../../../components/Confirm.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { t } from '../../../i18n/index.js';
import { SkippedRows } from './SkippedRows.jsx';
import { TemplateButton } from './TemplateButton.jsx';

/** The sheet that follows a picked file. `importing` is from useRosterImport. */
export function ImportOutcome({ importing, event }) {
  const { outcome, problem, isBusy, start, confirmAllAdults, dismiss } = importing;
  if (!outcome) return null;
  const frame = { label: outcome.file?.name, onClose: dismiss };

  if (outcome.isAgeUnknown) {
    return (
      <Confirm
        {...frame}
        title={t('roster.import.adults.title')}
        text={t('roster.import.adults.text', { age: event.ageOfMajority })}
        confirmLabel={t('roster.import.adults.confirm')}
        onConfirm={confirmAllAdults}
      />
    );
  }

  if (outcome.hasFailed) {
    const footer = (
      <>
        <Button
          isLarge
          kind="action"
          label={t('roster.import.again')}
          isBusy={isBusy}
          onPress={start}
        />
        <TemplateButton />
      </>
    );
    return (
      <Sheet {...frame} title={t('roster.import.failed')} footer={footer}>
        <Notice text={problem} />
      </Sheet>
    );
  }

  const { added, skipped } = outcome.reply;
  return (
    <Sheet
      {...frame}
      title={t('roster.import.added', { count: added })}
      footer={<Button isLarge kind="strong" label={t('roster.import.done')} onPress={dismiss} />}
    >
      {skipped.length > 0 ? (
        <SkippedRows rows={skipped} />
      ) : (
        <Notice color="good" text={t('roster.import.noneSkipped')} />
      )}
    </Sheet>
  );
}
