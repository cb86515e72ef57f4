import { useState } from 'react';

/**
 * The first of `steps`, which go from large to small, at which the content fits its area. It
 * starts again from the largest when the area or `contentKey` changes.
 */
export function useFit(steps, contentKey) {
  const [areaHeight, setAreaHeight] = useState(null);
  const [tried, setTried] = useState({ key: null, index: 0 });
  const key = `${areaHeight} ${contentKey}`;
  const index = tried.key === key ? tried.index : 0;

  return {
    step: steps[index],
    /** Goes on the content, so that each try is measured even if its height is the last one's. */
    tryKey: `${key} ${index}`,
    onAreaLayout: ({ nativeEvent }) => setAreaHeight(Math.ceil(nativeEvent.layout.height)),
    onContentLayout({ nativeEvent }) {
      const isTooTall = areaHeight !== null && nativeEvent.layout.height > areaHeight;
      if (isTooTall && index < steps.length - 1) setTried({ key, index: index + 1 });
    },
  };
}
