import { createContext, use, useEffect, useRef, type ComponentProps } from 'react';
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

interface Feedback {
  /** Opens a sheet. Resolves to null when the user dismisses it or the calling component unmounts. */
  askChoice: <Value extends string>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  showMessage: (text: string) => void;
  /** Runs a user's action. A failure is reported and shown as `failureText`, by default the storage message. */
  runAction: (action: () => Promise<unknown>, failureText?: string) => void;
}

export interface FeedbackHost extends Omit<Feedback, 'askChoice'> {
  /** An abort of `signal` dismisses the sheet. */
  askChoice: <Value extends string>(
    request: ChoiceRequest<Value>,
    signal?: AbortSignal,
  ) => Promise<Value | null>;
}

export const FeedbackContext = createContext<FeedbackHost | null>(null);

export function useFeedback(): Feedback {
  const host = use(FeedbackContext);
  // A lapsed subscription unmounts the paid screens, whose questions must not stay over the paywall.
  const unmountSignal = useRef<AbortSignal>(undefined);
  useEffect(() => {
    const controller = new AbortController();
    unmountSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  if (!host) throw new Error('useFeedback was called outside FeedbackProvider.');
  return { ...host, askChoice: (request) => host.askChoice(request, unmountSignal.current) };
}
