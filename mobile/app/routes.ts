import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type InfoTopic = 'aboutAi' | 'privacy' | 'terms' | 'credits';

export type TabParamList = {
  Identify: undefined;
  Map: undefined;
  Finds: undefined;
};

export type StackParamList = {
  Paywall: undefined;
  Home: NavigatorScreenParams<TabParamList> | undefined;
  Recorder: undefined;
  PhotoSource: undefined;
  Camera: undefined;
  /** `isCancelled` opens the screen on its question, Save for later or Discard. */
  Analyzing: { findId: string; isCancelled?: boolean };
  Result: { findId: string };
  FindDetail: { findId: string };
  PhotoViewer: { findId: string };
  EditSpecies: { findId: string };
  /** Several finds when one recording was kept for more than one animal. */
  PinPicker: { findIds: string[] };
  Chat: { findId: string };
  SpeciesFinds: { scientificName: string };
  Practice: undefined;
  Settings: undefined;
  Info: { topic: InfoTopic };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

// React Navigation reads the route types of `useNavigation` from this global declaration.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
