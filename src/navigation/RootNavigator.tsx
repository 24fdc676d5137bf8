import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import React from 'react';
import {useTheme} from '../design/theme';
import {PerformanceScreen} from '../screens/PerformanceScreen';
import {SettingsScreen} from '../screens/SettingsScreen';

type RootStackParams = {Performance: undefined; Settings: undefined};

type RouteProps = NativeStackScreenProps<RootStackParams>;

const Stack = createNativeStackNavigator<RootStackParams>();

function PerformanceRoute({navigation}: RouteProps): React.JSX.Element {
  return (
    <PerformanceScreen
      isFocused={useIsFocused()}
      onOpenSettings={() => navigation.navigate('Settings')}
    />
  );
}

function SettingsRoute({navigation}: RouteProps): React.JSX.Element {
  // Unlike goBack, popTo is idempotent, so a double tap is harmless.
  return <SettingsScreen onBack={() => navigation.popTo('Performance')} />;
}

/** The Performance screen, with Settings pushed over it. */
export function RootNavigator(): React.JSX.Element {
  const {colors, isDark} = useTheme();
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // On iOS 26 the default would turn a rightward slider drag into swipe-back.
          fullScreenGestureEnabled: false,
          contentStyle: {backgroundColor: colors.page},
        }}>
        <Stack.Screen name="Performance" component={PerformanceRoute} />
        <Stack.Screen name="Settings" component={SettingsRoute} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
