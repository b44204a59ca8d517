import type { ComponentType, ReactNode } from 'react';
import type { RefreshControlProps } from 'react-native';

export interface WebViewProps {
  uri: string;
  onLoad: () => void;
  onError: () => void;
}

export interface DateTimePickerProps {
  isOpen: boolean;
  mode: 'date' | 'time';
  /** Only its local date or local time is meaningful. */
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface PlatformComponents {
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
  WebView: ComponentType<WebViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
}
