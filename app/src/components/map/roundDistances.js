// Distances that suit a scale or an axis: 1, 2 or 5 times a power of ten metres.
import { formatCount } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const roundOnesNear = metres =>
  [1, 2, 5, 10].map(digit => digit * 10 ** Math.floor(Math.log10(metres)));

export const roundDistanceAbove = metres => roundOnesNear(metres).find(round => round >= metres);

export const roundDistanceBelow = metres =>
  roundOnesNear(metres).findLast(round => round <= metres);

/** "200 m" or "1,500 km". */
export const formatRoundDistance = metres =>
  metres > 0 && metres < 1000
    ? t('common.units.metres', { value: metres })
    : t('common.units.kilometres', { value: formatCount(metres / 1000) });
