import { useState } from 'react';

/** Which of a list's checkboxes are ticked, by key. */
export function useTicks(firstKeys = []) {
  const [ticked, setTicked] = useState(() => new Set(firstKeys));

  function set(keys, isOn) {
    setTicked(
      held => new Set(isOn ? [...held, ...keys] : [...held].filter(key => !keys.includes(key))),
    );
  }

  return { has: key => ticked.has(key), set };
}
