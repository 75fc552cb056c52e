import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type Catalogue = Schemas['Catalogue'];
export type Topic = Schemas['Topic'];
export type Organisation = Schemas['Organisation'];
export type GuideSummary = Schemas['GuideSummary'];
export type Guide = Schemas['Guide'];
export type TargetApp = Schemas['TargetApp'];
export type Step = Schemas['Step'];
export type Highlight = Schemas['Highlight'];
export type Member = Schemas['Member'];
export type AccountSettings = Required<Schemas['PatchedSettingsRequest']>;
export type TextBoost = Schemas['TextBoostEnum'];
export type SpeechRate = Schemas['SpeechRateEnum'];
export type Progress = Schemas['Progress'];
export type SavedGuide = Schemas['SavedGuide'];
export type GuideSuggestion = Schemas['GuideSuggestion'];
export type UsageEvent = Schemas['UsageEventRequest'];
export type Operator = Schemas['Operator'];
export type ErrorBody = Schemas['Error'];
