import { steerFocus } from '../components/focus';
import { useActions } from '../hooks/useActions.js';

/** What keys, a controller and a remote do on any screen that does not take the action for itself. */
export function useAppActions(navigation) {
  function open(route, params) {
    if (navigation.getCurrentRoute().name !== route) navigation.navigate(route, params);
  }

  useActions(
    (action, source) => {
      // The navigator answers Android's Back by itself.
      if (source === 'system' || !navigation.isReady()) return false;
      if (action === 'back' || action === 'leave') return navigation.canGoBack() && navigation.goBack();
      if (action === 'settings') return open('Settings');
      if (action === 'guide') return open('Guide', { type: navigation.getCurrentRoute().params?.type });
      return steerFocus(action);
    },
    true,
    { lowest: true },
  );
}
