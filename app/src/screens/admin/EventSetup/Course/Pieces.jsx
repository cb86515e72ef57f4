import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Row } from '../../../../components/Row.jsx';
import { formatDistance, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { Group } from '../Group.jsx';

export function Pieces({ pieces, onChoose }) {
  return (
    <Group
      label={t('setup.course.pieces.title', { count: pieces.length })}
      text={t('setup.course.pieces.text')}
    >
      {pieces.map(({ index, name, lengthM, isChosen }, place) => (
        <Row
          key={index}
          icon={isChosen ? CircleCheck : Circle}
          title={joinFacts(
            t('setup.course.pieces.piece', { number: place + 1 }),
            formatDistance(lengthM),
          )}
          detail={joinFacts(isChosen && t('setup.course.pieces.chosen'), name)}
          lines={1}
          onPress={() => isChosen || onChoose(index)}
        />
      ))}
    </Group>
  );
}
