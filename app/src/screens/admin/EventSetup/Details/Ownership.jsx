import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Administrators } from './Administrators.jsx';
import { DeleteEvent } from './DeleteEvent.jsx';

/** Who has the event, and the two ways to give it up. */
export function Ownership({ event, isGone }) {
  const navigation = useNavigation();
  const [hasGivenUp, setHasGivenUp] = useState(false);

  // Until the event is known to be gone, leaving would ask about its alarm and unsaved changes.
  useEffect(() => {
    if (hasGivenUp && isGone) navigation.popTo('Events');
  }, [hasGivenUp, isGone, navigation]);

  return (
    <>
      <Administrators event={event} onLeft={() => setHasGivenUp(true)} />
      <DeleteEvent event={event} onDeleted={() => setHasGivenUp(true)} />
    </>
  );
}
