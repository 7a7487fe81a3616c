import { createContext, use, type ComponentProps } from 'react';
import type { Button } from '@fernlark/mobile/app/components/Button';

export interface Choice<Value extends string> extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'icon'
> {
  value: Value;
}

export interface ChoiceRequest<Value extends string> {
  title: string;
  message?: string;
  choices: Choice<Value>[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

export interface Feedback {
  /** Opens a sheet. Resolves to null when the user dismisses it. */
  askChoice: <Value extends string>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  showMessage: (text: string) => void;
  /** Runs a user's action. A failure is reported and shown as `failureText`, by default the storage message. */
  runAction: (action: () => Promise<unknown>, failureText?: string) => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback was called outside FeedbackProvider.');
  return feedback;
}
