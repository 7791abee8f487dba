import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CommonActions, useIsFocused, useNavigation as useRootNavigation } from '@react-navigation/native';
import { Fragment, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Tab } from '../shared/feature';
import { type Navigation, NavigationContext } from '../shared/navigation';
import { useIsPreview } from '../shared/session';
import { Spinner, useIsWide, useTheme } from '../ui';
import { Banners } from './banners';
import { ErrorBoundary } from './error-boundary';
import { FEATURES } from './features';
import { NavigationRoot } from './navigation-root';
import {
  createNavigation,
  createStackLinkingConfig,
  listScreenEntries,
  ScreenStack,
  type StackLayoutProps,
} from './screen-stack';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator();
const TABS = FEATURES.flatMap(({ tab }) => tab ?? []);
const SCREENS = listScreenEntries(FEATURES);
const LINKING_CONFIG = {
  screens: Object.fromEntries(TABS.map(({ name }) => [name, { path: name, ...createStackLinkingConfig(SCREENS) }])),
};

/** The tab's list, beside its stack. What it opens replaces whatever the stack was showing. */
function ListPane({ tab: { Root, Guard = Fragment }, state, navigation }: StackLayoutProps & { tab: Tab }) {
  const { colors } = useTheme();
  const selectedId = (state.routes[1]?.params as { id?: string } | undefined)?.id;
  const value = useMemo((): Navigation => {
    function showScreen(name: string, params?: object): void {
      navigation.dispatch((current) =>
        CommonActions.reset({
          ...current,
          index: 1,
          routes: [...current.routes.slice(0, 1), { name, params, key: `${name}-${JSON.stringify(params)}` }],
        }),
      );
    }
    return {
      ...createNavigation(navigation),
      openScreen: showScreen,
      replaceScreen: showScreen,
      isListPane: true,
      selectedId,
    };
  }, [navigation, selectedId]);
  return (
    <View style={[styles.listPane, { borderColor: colors.border }]}>
      <NavigationContext value={value}>
        <ErrorBoundary>
          <Guard>
            <Root />
          </Guard>
        </ErrorBoundary>
      </NavigationContext>
    </View>
  );
}

function TabStack({ tab }: { tab: Tab }) {
  const DetailPlaceholder = useIsWide() ? tab.DetailPlaceholder : undefined;
  // In a browser an inactive tab stays in the page, where the Tab key would still reach it.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  if (useIsPreview() && !tab.showsPreview) return <Spinner />;
  const renderLayout = ({ children, ...props }: StackLayoutProps) => (
    <View role="main" style={[styles.panes, isHidden && styles.hidden]}>
      {DetailPlaceholder && <ListPane tab={tab} {...props} />}
      <View style={styles.fill}>{children}</View>
    </View>
  );
  return (
    <ScreenStack First={DetailPlaceholder ?? tab.Root} screens={SCREENS} Guard={tab.Guard} layout={renderLayout} />
  );
}

/** What a banner opens goes onto the stack of the current tab. */
function RootBanners() {
  const navigation = useRootNavigation<Parameters<typeof createNavigation>[0]>();
  return (
    <NavigationContext value={useMemo(() => createNavigation(navigation), [navigation])}>
      <Banners />
    </NavigationContext>
  );
}

export function TabNavigator() {
  const isWide = useIsWide();
  return (
    <SafeAreaView edges={isWide ? undefined : ['top', 'left', 'right']} style={styles.fill}>
      <NavigationRoot config={LINKING_CONFIG}>
        <RootBanners />
        <Tabs.Navigator
          backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
          screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
          tabBar={(props) => <TabBar {...props} tabs={TABS} />}
        >
          {TABS.map((tab) => (
            <Tabs.Screen key={tab.name} name={tab.name}>
              {() => <TabStack tab={tab} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </NavigationRoot>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
  listPane: { width: '38%', minWidth: 330, maxWidth: 440, borderRightWidth: 1 },
});
