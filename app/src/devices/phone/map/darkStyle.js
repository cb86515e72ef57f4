import { colors } from '../../../theme/index.js';

const hidden = [{ visibility: 'off' }];

/** For Google Maps on Android: roads and their names stay, since responders find their way by them. */
export const DARK_STYLE = [
  { elementType: 'geometry', stylers: [{ color: colors.panel }] },
  { elementType: 'labels.icon', stylers: hidden },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.mist }, { lightness: -20 }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.map }] },
  { featureType: 'poi', elementType: 'labels', stylers: hidden },
  {
    featureType: 'road',
    elementType: 'geometry',
    stylers: [{ color: colors.raised }, { lightness: 10 }],
  },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.night }] },
];
