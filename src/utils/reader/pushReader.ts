import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  StackActions
} from '@react-navigation/native';

import type { TRoutes } from '@/lib/types/TRoutes';

const EARLIER_JUMP = ['Find', 'Reader', 'Find'].join();

/**
 * Opens a reader. From a Find that lies over a reader which was itself found, that earlier Find and
 * its reader go, so the way back is as short after many jumps as after one.
 */
export const pushReader =
  (params: TRoutes['Reader']) =>
  (state: NavigationState): NavigationAction => {
    const last = state.routes.slice(-3);
    if (last.map(({ name }) => name).join() !== EARLIER_JUMP)
      return StackActions.push('Reader', params);
    const routes = [...state.routes.slice(0, -3), ...last.slice(-1), { name: 'Reader', params }];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
