import { searchPeople } from '@lanterne/shared/rules';
import { Row } from '../../../components/Row.jsx';
import { CountTiles } from '../../../components/table/CountTiles.jsx';
import { ListPage } from '../../../components/table/ListPage.jsx';
import { NobodyMatches, PeopleFilters } from '../../../components/table/PeopleFilters.jsx';
import { useListFilters } from '../../../components/table/useListFilters.js';
import { formatPerson, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { stateColors } from '../../../theme/index.js';
import { describeGuardianStanding, lacksGuardianConsent } from '../shared/personStatus.js';
import { MinorsTools } from './guardian/MinorsTools.jsx';
import { rosterColumns } from './rosterColumns.jsx';

const KINDS = {
  lacking_consent: { fits: lacksGuardianConsent, dot: stateColors.signalLost, isOfMinors: true },
  minors: { fits: ({ isMinor }) => isMinor, isOfMinors: true },
  not_signed_in: { fits: ({ signedInAt }) => !signedInAt },
  no_phone: { fits: ({ phone }) => !phone },
};

/** Children head the list. */
export function RosterList({ event, participants, statusOf, onOpen, children }) {
  const filters = useListFilters(Object.keys(KINDS));
  const kind = KINDS[filters.show];
  const inGroup = participants.filter(filters.isInGroup);
  const rows = searchPeople(kind ? inGroup.filter(kind.fits) : inGroup, filters.search);
  const tiles = Object.entries(KINDS).map(([value, { fits, dot }]) => ({
    value,
    dot,
    label: t(`roster.kinds.${value}`),
    count: inGroup.filter(fits).length,
  }));

  function drawRow(person) {
    const { label, color } = statusOf(person);
    const guardian =
      person.isMinor && joinFacts(t('common.minor'), describeGuardianStanding(person));
    const detail = joinFacts(person.group, label, guardian);
    return (
      <Row
        bar={color}
        title={formatPerson(person)}
        detail={detail}
        onPress={() => onOpen(person)}
      />
    );
  }

  return (
    <ListPage
      label={t('common.sections.Roster')}
      rows={rows}
      columns={rosterColumns({ participants, statusOf, onOpen })}
      barOf={person => statusOf(person).color}
      drawRow={drawRow}
      empty={<NobodyMatches filters={filters} />}
      filters={filters}
      onOpen={onOpen}
    >
      {children}
      <CountTiles
        total={inGroup.length}
        tiles={tiles}
        value={filters.show}
        onChange={filters.setShow}
      />
      <PeopleFilters participants={participants} filters={filters}>
        {kind?.isOfMinors && <MinorsTools participants={participants} event={event} />}
      </PeopleFilters>
    </ListPage>
  );
}
