import { AppState } from 'react-native';

export const lifecycle = {
  isInSight: () => AppState.currentState === 'active',
  onResume(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
