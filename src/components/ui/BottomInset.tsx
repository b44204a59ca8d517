import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

/** The part of the bottom safe area that the Screen leaves to its content. */
export const BottomInsetContext = createContext(0);

/** Clears the home indicator on an edge-to-edge Screen. Use it as a `ListFooterComponent`. */
export function BottomInset(): ReactNode {
  const height = useContext(BottomInsetContext);
  return <View style={{ height }} />;
}
