import { BottomTabBar, Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnfinishedHike } from '@/components/hike/useUnfinishedHike';
import { Icon, themedStyles, Type, type IconName } from '@/components/ui';

import { DeferredScreen } from './DeferredScreen';
import { ScreenLayer } from './ScreenLayer';

const PRELOAD_MS = 200;
const BAR_HEIGHT = 64;
const LABEL_HEIGHT = 16;
const MAX_LABEL_SCALE = 1.3;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Quest', icon: 'trail-sign-outline' },
  { name: 'explore', title: 'Explore', icon: 'compass-outline' },
  { name: 'hike', title: 'Hike', icon: 'footsteps-outline' },
  { name: 'settings', title: 'Settings', icon: 'settings-outline' },
];

const inkFor = (focused: boolean) => (focused ? 'clayInk' : 'inkSoft');

/** The navigator draws itself three times for one tap, with new insets each time. The bar need not. */
function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    // Built out of sight, so that its tap has only the rows left to draw. It looks nothing up until then.
    const timer = setTimeout(() => navigation.preload('explore'), PRELOAD_MS);
    return () => clearTimeout(timer);
  }, [navigation]);
  return <BottomTabBar state={state} descriptors={descriptors} navigation={navigation} insets={insets} />;
}

export function MainTabs() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const labelGrowth = LABEL_HEIGHT * (Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE) - 1);
  useUnfinishedHike();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <ScreenLayer>
          {route.name === 'index' ? children : <DeferredScreen>{children}</DeferredScreen>}
        </ScreenLayer>
      )}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + labelGrowth + bottom }],
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon name={icon} size={22} color={inkFor(focused)} />,
            tabBarLabel: ({ focused }) => (
              <View style={styles.label}>
                <Type variant="tag" color={inkFor(focused)} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                  {title}
                </Type>
                <View style={[styles.mark, focused && styles.activeMark]} />
              </View>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = themedStyles(({ colors, space, radius, shadow }) => ({
  bar: {
    paddingTop: space.xxs,
    backgroundColor: colors.card,
    borderTopColor: colors.rule,
    boxShadow: shadow.tabs,
  },
  label: { alignItems: 'center', gap: space.xxs },
  mark: { width: 18, height: 3, borderRadius: radius.pill },
  activeMark: { backgroundColor: colors.clayInk },
}));
