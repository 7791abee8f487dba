import { type NavigationState, type ParamListBase, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, type ComponentType, Fragment, type PropsWithChildren, useMemo } from 'react';
import type { Feature } from '../shared/feature';
import { type Navigation, NavigationContext } from '../shared/navigation';
import { useIsPreview } from '../shared/session';
import { Spinner } from '../ui';
import { ErrorBoundary } from './error-boundary';
import { ScreenFocus } from './screen-focus';

const FIRST_SCREEN_NAME = 'first';

const Stack = createNativeStackNavigator();

type ScreenComponent = ComponentType<{ params: object | undefined }>;
export type ScreenEntries = [name: string, Component: ScreenComponent][];
type StackNavigation = Pick<NativeStackScreenProps<ParamListBase>['navigation'], 'dispatch' | 'navigate'>;

export function listScreenEntries(features: readonly Feature[]): ScreenEntries {
  return features.flatMap(({ screens }) => Object.entries(screens ?? {}) as ScreenEntries);
}

/** A screen's path is its name, and its parameters are the query. */
export function createStackLinkingConfig(screens: ScreenEntries) {
  return {
    initialRouteName: FIRST_SCREEN_NAME,
    screens: { [FIRST_SCREEN_NAME]: '', ...Object.fromEntries(screens.map(([name]) => [name, name])) },
  };
}

export function createNavigation(navigation: StackNavigation): Navigation {
  return {
    openScreen: (name: string, params?: object) => navigation.dispatch(StackActions.push(name, params)),
    replaceScreen: (name: string, params?: object) => navigation.dispatch(StackActions.replace(name, params)),
    openTab: (name) => navigation.navigate(name),
  };
}

function RouteScreen({ navigation, route, children }: PropsWithChildren<NativeStackScreenProps<ParamListBase>>) {
  const isFirst = route.name === FIRST_SCREEN_NAME;
  const isWaiting = useIsPreview() && !isFirst;
  const value = useMemo(
    () => ({ ...createNavigation(navigation), goBack: isFirst ? undefined : navigation.goBack }),
    [navigation, isFirst],
  );
  return (
    <NavigationContext value={value}>
      <ScreenFocus isFirstScreen={isFirst}>
        <ErrorBoundary>{isWaiting ? <Spinner /> : children}</ErrorBoundary>
      </ScreenFocus>
    </NavigationContext>
  );
}

export type StackLayoutProps = PropsWithChildren<{ state: NavigationState; navigation: StackNavigation }>;

interface ScreenStackProps {
  First: ComponentType;
  screens: ScreenEntries;
  Guard?: ComponentType<PropsWithChildren>;
  layout?: (props: StackLayoutProps) => ReactElement;
}

export function ScreenStack({ First, screens, Guard = Fragment, layout }: ScreenStackProps) {
  const entries: ScreenEntries = [[FIRST_SCREEN_NAME, First as ScreenComponent], ...screens];
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} layout={layout}>
      {entries.map(([name, Component]) => (
        <Stack.Screen key={name} name={name}>
          {(props: NativeStackScreenProps<ParamListBase>) => (
            <RouteScreen {...props}>
              <Guard>
                <Component params={props.route.params} />
              </Guard>
            </RouteScreen>
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
