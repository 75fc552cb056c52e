import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SignInIntent } from './session';

export interface StepReference {
  slug: string;
  stepIndex: number;
}

export type RootStackParamList = {
  Home: undefined;
  Topic: { topicId: string };
  AllOrganisations: undefined;
  Organisation: { organisationId: string };
  InProgressGuides: undefined;
  SavedGuides: undefined;
  Search: undefined;
  UrgentHelp: undefined;
  GuideOverview: { slug: string };
  AllSteps: { slug: string };
  Step: { slug: string };
  Zoom: StepReference;
  Explanation: StepReference;
  StepHelp: StepReference;
  StepPicker: StepReference;
  AppSwitching: StepReference;
  NotificationOffer: StepReference;
  Done: { slug: string };
  SignIn: { intent: SignInIntent | null };
  Settings: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
