import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ParsedQuestions } from '../forms/pasting/parsePastedQuestions';

export type RouteParams = {
  Home: undefined;
  NewForm: undefined;
  Template: { templateId: string };
  Describe: undefined;
  PasteQuestions: undefined;
  Draft: ParsedQuestions;
  Import: { sharedText: string } | undefined;
  Editor: { formId: string };
  Preview: { formId: string };
  Responses: { formId: string };
  /** With `localId`, corrects that rejected submission. */
  OfflineFill: { formId: string; localId?: string };
  WalkIn: { formId: string };
  CheckIn: { formId: string };
  Outbox: undefined;
  Settings: undefined;
  Notifications: undefined;
  About: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export const Stack = createNativeStackNavigator<RouteParams>();
