import { t } from '../../i18n/index.js';
import { tabular } from '../../theme/index.js';
import { Text } from '../Text.jsx';
import { Cell } from './Cell.jsx';

const BIB_LETTER_WIDTH = 12;
const FEWEST_BIB_LETTERS = 4;

/** As wide as the longest bib of the `people`, since half a bib names someone else. */
export const bibColumn = people => ({
  key: 'bib',
  title: t('roster.fields.bib'),
  width: BIB_LETTER_WIDTH * Math.max(FEWEST_BIB_LETTERS, ...people.map(({ bib }) => bib.length)),
  sortBy: ({ bib }) => bib,
  draw: ({ bib }) => (
    <Text variant="strong" style={tabular}>
      {bib}
    </Text>
  ),
});

export const nameColumn = ({ detailOf, onOpen }) => ({
  key: 'name',
  title: t('roster.fields.name'),
  flex: 3,
  sortBy: ({ name }) => name,
  draw: person => (
    <Cell isStrong text={person.name} detail={detailOf?.(person)} onPress={() => onOpen(person)} />
  ),
});
