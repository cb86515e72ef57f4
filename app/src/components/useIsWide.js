import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/index.js';

export const useIsWide = () => useWindowDimensions().width >= sizes.wideWindow;
