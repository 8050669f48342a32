import type { NavigationAction, Router, TabNavigationState } from '@react-navigation/native';
import { isTab, type RouteParams } from './types';

type TabState = TabNavigationState<RouteParams>;

function withoutEarlierTabs(state: TabState): TabState {
  const [home] = state.routes;
  const shown = state.history.at(-1);
  if (!home || !shown || !isTab(state.routes[state.index]?.name)) return state;
  return {
    ...state,
    history: state.index === 0 ? [shown] : [{ type: 'route', key: home.key }, shown]
  };
}

/** On a phone, Back leads from any tab to Home and from Home out. A browser retraces every step. */
export function phoneBack<Action extends NavigationAction>(
  router: Router<TabState, Action>
): Partial<Router<TabState, Action>> {
  return {
    getStateForAction: (state, action, options) => {
      const next = router.getStateForAction(state, action, options);
      return next?.stale === false && next !== state ? withoutEarlierTabs(next) : next;
    }
  };
}
