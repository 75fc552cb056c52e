import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Guide, GuideReference, Step } from './api';

/** What a visitor asked for, which happens once they have signed in. */
export interface SignInIntent {
  action: 'start' | 'save';
  guide: GuideReference;
}

export type RootStackParamList = {
  Home: undefined;
  Topic: { topicId: string };
  AllOrganisations: undefined;
  Organisation: { organisationId: string };
  InProgressGuides: undefined;
  SavedGuides: undefined;
  Search: undefined;
  GuideOverview: { slug: string };
  AllSteps: { slug: string };
  Step: { slug: string; shouldRestart?: boolean };
  Zoom: { step: Step };
  Explanation: { step: Step; guideVersion: number };
  Done: { guide: Guide };
  SignIn: { intent: SignInIntent | null };
  Settings: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
