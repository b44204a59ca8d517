import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import type { LayoutChangeEvent } from 'react-native';

type SetTotalHeight = Dispatch<SetStateAction<number>>;

/** Collects the total height of a screen's footers. It is null on screens that show no toast. */
export const FooterHeightContext = createContext<SetTotalHeight | null>(null);

/** Returns a footer's `onLayout` handler. The height counts until the footer unmounts. */
export function useFooterMeasurement(): (event: LayoutChangeEvent) => void {
  const setTotalHeight = useContext(FooterHeightContext);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    setTotalHeight?.(totalHeight => totalHeight + height);
    return () => setTotalHeight?.(totalHeight => totalHeight - height);
  }, [height, setTotalHeight]);
  return event => setHeight(event.nativeEvent.layout.height);
}
