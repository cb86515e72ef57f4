import Magnet from 'lucide-react-native/icons/magnet';
import { Button } from '../../../../components/Button.jsx';
import { Chip } from '../../../../components/Chip.jsx';
import { formatDistance } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';

/** Says on the map what the edited place still needs from it. */
export function MapPrompt({ editor: { place, putAt }, ruler }) {
  if (place.kind === 'polygon') return <Chip label={t('setup.places.tapCorners')} />;
  if (!place.position) return <Chip label={t('setup.places.tapPlace')} />;
  if (!ruler) return null;

  // With the whole course in view, a tap that looks exact can be hundreds of metres off the road.
  const { isOnCourse, offM, passesM } = ruler.locate(place.position);
  if (isOnCourse) return null;

  return (
    <Button
      kind="strong"
      icon={Magnet}
      label={t('setup.places.snap', { distance: formatDistance(offM) })}
      onPress={() => putAt(ruler.positionAt(passesM[0]))}
    />
  );
}
