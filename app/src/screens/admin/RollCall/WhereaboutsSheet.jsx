import { CallButton } from '../../../components/CallButton.jsx';
import { CopyButton } from '../../../components/CopyButton.jsx';
import { Row } from '../../../components/Row.jsx';
import { formatCoordinates, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { describeBattery, describeLastFix } from '../../../i18n/phrases.js';
import { PersonSheet } from '../shared/PersonSheet.jsx';
import { guardianOf, whereaboutsOf } from './words.js';

/** All that helps to find someone: whom to call, and where they last were. */
export function WhereaboutsSheet({ participant, layout, now, children, ...sheet }) {
  const guardian = guardianOf(participant);
  const where = whereaboutsOf(participant, layout);
  const coordinates = where && formatCoordinates(participant);

  return (
    <PersonSheet participant={participant} {...sheet}>
      {guardian && (
        <Row
          title={guardian.phone}
          detail={joinFacts(guardian.name, guardian.relationship || t('roster.fields.guardian'))}
        >
          <CallButton
            isIconOnly
            phone={guardian.phone}
            label={t('common.call.named', { name: guardian.name })}
          />
        </Row>
      )}
      {where ? (
        <Row
          title={joinFacts(where.onCourse, where.nearby) || t('rollCall.columns.position')}
          detail={`${coordinates}\n${joinFacts(describeLastFix(participant, now), describeBattery(participant))}`}
        >
          <CopyButton isIconOnly text={coordinates} label={t('alert.place.copy')} />
        </Row>
      ) : (
        <Row
          title={t(
            participant.positionsDeletedAt ? 'rollCall.positionsDeleted' : 'rollCall.noPosition',
          )}
          detail={describeBattery(participant)}
        />
      )}
      {children}
    </PersonSheet>
  );
}
