import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

export type RouteParams = {
  Home: undefined;
  Exams: undefined;
  Progress: { examId?: string } | undefined;
  Settings: undefined;
  /** With `edit`, the id of a saved test, Save updates that test. */
  Calculator: { examId: string; edit?: string };
  TestDetail: { id: string };
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = BottomTabScreenProps<RouteParams, Name>;

declare global {
  // React Navigation types its hooks from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type, @typescript-eslint/consistent-type-definitions
    interface RootParamList extends RouteParams {}
  }
}

/** The routes with a button in the tab bar. The others cover it. */
export const TABS = ['Home', 'Exams', 'Progress', 'Settings'] as const;

export function isTab(name: string | undefined): boolean {
  return TABS.some((tab) => tab === name);
}
