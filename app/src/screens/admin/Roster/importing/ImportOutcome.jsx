import { Button } from '../../../../components/Button.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { Sheet } from '../../../../components/Sheet.jsx';
import { Text } from '../../../../components/Text.jsx';
import { t } from '../../../../i18n/index.js';
import { SkippedRows } from './SkippedRows.jsx';
import { TemplateButton } from './TemplateButton.jsx';

/**
 * What follows a picked file. `importing` is from useRosterImport. Every step is the same Sheet,
 * since iOS cannot present one while another is closing.
 */
export function ImportOutcome({ importing, event }) {
  const { outcome, problem, isBusy, start, confirmAllAdults, dismiss } = importing;
  if (!outcome) return null;
  const frame = { label: outcome.file?.name, onClose: dismiss };

  if (outcome.isAgeUnknown) {
    const footer = (
      <>
        <Button
          isLarge
          kind="strong"
          label={t('roster.import.adults.confirm')}
          isBusy={isBusy}
          onPress={confirmAllAdults}
        />
        <Button kind="plain" label={t('common.cancel')} onPress={dismiss} />
      </>
    );
    return (
      <Sheet {...frame} title={t('roster.import.adults.title')} footer={footer}>
        <Text color="muted">{t('roster.import.adults.text', { age: event.ageOfMajority })}</Text>
      </Sheet>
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
