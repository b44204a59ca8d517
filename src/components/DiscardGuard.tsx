import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet, useWaitUntilSheetCloses } from './ui';

interface Props {
  isDirty: boolean;
  title: string;
  message: string;
}

/** While `isDirty`, asks before Back, a swipe or Android's back button leaves the screen. */
export function DiscardGuard({ isDirty, title, message }: Props): ReactNode {
  const navigation = useNavigation();
  const waitUntilSheetCloses = useWaitUntilSheetCloses();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    // The app resets the stack only after the screen's content has been saved.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  async function discardScreen(action: NavigationAction): Promise<void> {
    setBlockedAction(undefined);
    await waitUntilSheetCloses();
    navigation.dispatch(action);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && discardScreen(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
