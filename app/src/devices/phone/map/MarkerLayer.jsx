import { FaceMarker } from './FaceMarker.jsx';

export function MarkerLayer({ markers, onTap }) {
  return markers.map(({ key, ...marker }) => (
    <FaceMarker key={key} {...marker} onPress={() => onTap(marker)} />
  ));
}
