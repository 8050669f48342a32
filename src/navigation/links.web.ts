import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { RouteParams } from './types';

/** The sub-path that the app was built for, or "". */
const BASE = process.env.EXPO_BASE_URL ?? '';

export const LINKS: LinkingOptions<RouteParams> = {
  prefixes: [],
  config: {
    screens: {
      Home: '',
      Exams: 'exams',
      Progress: 'progress/:examId?',
      Settings: 'settings',
      Calculator: 'calculator/:examId',
      TestDetail: 'test/:id',
      NotFound: '*'
    }
  },
  getStateFromPath: (path, config) => {
    // Written back to the address bar, "//exams" would name another host.
    const tidy = path.replace(/\/{2,}/g, '/');
    try {
      const state = getStateFromPath(
        tidy.startsWith(BASE) ? tidy.slice(BASE.length) : tidy,
        config
      );
      // A route's own `path` would be written back without the sub-path.
      return state && { routes: state.routes.map(({ name, params }) => ({ name, params })) };
    } catch {
      return { routes: [{ name: 'NotFound' }] };
    }
  },
  getPathFromState: (state, config) => BASE + getPathFromState(state, config)
};
