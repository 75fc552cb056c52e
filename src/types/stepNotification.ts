import type { StepReference } from './navigation';

/** `open` is a press on the notification itself. */
export const NOTIFICATION_ACTIONS = ['open', 'back', 'next', 'finish'] as const;

export type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];

export interface NotifiedStep extends StepReference {
  guideVersion: number;
}

export interface StepNotification {
  title: string;
  text: string;
  buttons: { action: NotificationAction; label: string }[];
  step: NotifiedStep;
}

export interface NotificationPress {
  action: NotificationAction;
  step: NotifiedStep;
}
