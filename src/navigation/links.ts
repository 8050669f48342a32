import type { LinkingOptions } from '@react-navigation/native';
import type { RouteParams } from './types';

/** An installed app has no links, and would only wait for one at launch. */
export const LINKS: LinkingOptions<RouteParams> | undefined = undefined;
