import type { LinkingOptions } from '@react-navigation/native';
import type { RouteParams } from './types';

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
  }
};
