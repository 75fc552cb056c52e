import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';

import { useDevice } from '../hooks/useDevice';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useSession, useSessionEnd } from '../hooks/useSession';
import { AllOrganisationsScreen } from '../screens/AllOrganisationsScreen';
import { AllStepsScreen } from '../screens/AllStepsScreen';
import { AppSwitchingScreen } from '../screens/AppSwitchingScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DoneScreen } from '../screens/DoneScreen';
import { ExplanationScreen } from '../screens/ExplanationScreen';
import { GuideOverviewScreen } from '../screens/GuideOverviewScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { InProgressGuidesScreen } from '../screens/InProgressGuidesScreen';
import { NotificationOfferScreen } from '../screens/NotificationOfferScreen';
import { OrganisationScreen } from '../screens/OrganisationScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SavedGuidesScreen } from '../screens/SavedGuidesScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StepHelpScreen } from '../screens/StepHelpScreen';
import { StepPickerScreen } from '../screens/StepPickerScreen';
import { StepScreen } from '../screens/StepScreen';
import { TopicScreen } from '../screens/TopicScreen';
import { UrgentHelpScreen } from '../screens/UrgentHelpScreen';
import { ZoomScreen } from '../screens/ZoomScreen';
import { useColors } from '../theme';
import type { RootStackParamList } from '../types/navigation';
import { createLinkingOptions, getInitialNavigationState } from './linking';
import { ScreenContainer } from './ScreenContainer';

const Stack = createNativeStackNavigator<RootStackParamList>();

export interface RootNavigatorProps {
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>;
  onReady?(): void;
}

export function RootNavigator({ navigationRef, onReady }: RootNavigatorProps): ReactNode {
  const device = useDevice();
  const { signInAttempt } = useSession();
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  const [linking] = useState(() => createLinkingOptions(device));
  const [initialState] = useState(() =>
    getInitialNavigationState(device.consumeLaunchUrl(), signInAttempt),
  );
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  // Home shows why the session ended.
  useSessionEnd(() => navigationRef.reset({ routes: [{ name: 'Home' }] }));

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={initialState}
      theme={theme}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{
          // Native headers do not follow the app's text size.
          headerShown: false,
          // Otherwise iOS treats a diagonal scroll as the gesture that pops the screen.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
        screenLayout={({ children }) => <ScreenContainer>{children}</ScreenContainer>}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Topic" component={TopicScreen} />
        <Stack.Screen name="AllOrganisations" component={AllOrganisationsScreen} />
        <Stack.Screen name="Organisation" component={OrganisationScreen} />
        <Stack.Screen name="InProgressGuides" component={InProgressGuidesScreen} />
        <Stack.Screen name="SavedGuides" component={SavedGuidesScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="UrgentHelp" component={UrgentHelpScreen} />
        <Stack.Screen name="GuideOverview" component={GuideOverviewScreen} />
        <Stack.Screen name="AllSteps" component={AllStepsScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Step" component={StepScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen
          name="Zoom"
          component={ZoomScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
        <Stack.Screen name="StepPicker" component={StepPickerScreen} />
        <Stack.Group
          screenOptions={{
            presentation: 'transparentModal',
            animation: isMotionReduced ? 'none' : 'fade',
          }}
        >
          <Stack.Screen name="Explanation" component={ExplanationScreen} />
          <Stack.Screen name="StepHelp" component={StepHelpScreen} />
          <Stack.Screen name="AppSwitching" component={AppSwitchingScreen} />
          <Stack.Screen name="NotificationOffer" component={NotificationOfferScreen} />
        </Stack.Group>
        <Stack.Screen name="Done" component={DoneScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
