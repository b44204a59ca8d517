import Asterisk from 'lucide-react-native/icons/asterisk';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui';

interface Props {
  /** The options as they were pasted, each with its asterisk. */
  options: readonly string[];
}

/** Names the options whose attached asterisk was read as the mark of a correct answer. */
export function AsteriskBanner({ options }: Props): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || options.length === 0) {
    return null;
  }
  const otherOptions =
    options.length > 1
      ? ` and ${formatCount(options.length - 1, 'other option')}`
      : '';
  return (
    <Banner
      isInset
      icon={Asterisk}
      tone="neutral"
      message={`The * in “${options[0]}”${otherOptions} was read as “correct”, not as text.`}
      action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
    />
  );
}
