import Lock from 'lucide-react-native/icons/lock';
import { useContext, type ReactNode } from 'react';
import {
  hasOptionImages,
  isGradedGrid,
  isUndeletable,
} from '../../editor/restrictions';
import type { Item } from '../../forms/types';
import { EditorSessionContext } from '../../hooks/useEditorSession';
import { Banner } from '../ui';
import { openWebEditor } from './openWebEditor';

interface Props {
  item: Item;
  items: readonly Item[];
}

/** Says what only Google's web editor can change in `item`, and links to it. */
export function WebEditorNotice({ item, items }: Props): ReactNode {
  const form = useContext(EditorSessionContext)?.queue.getState().form;
  const message = describeRestriction(item, items);
  if (!form || !message) {
    return null;
  }
  return (
    <Banner
      icon={Lock}
      tone="neutral"
      message={message}
      action={{ label: 'Open', onPress: () => openWebEditor(form.editorUri) }}
      isInset
    />
  );
}

function describeRestriction(
  item: Item,
  items: readonly Item[],
): string | null {
  if (item.kind === 'unsupported') {
    return 'Edit this in Google Forms on the web.';
  }
  if (hasOptionImages(item)) {
    return 'These options have images. Edit them in Google Forms on the web.';
  }
  if (isGradedGrid(item)) {
    return 'This grid has an answer key. Edit its rows and columns in Google Forms on the web.';
  }
  return isUndeletable(items, item)
    ? 'Options with images lead to this section. Delete it in Google Forms on the web.'
    : null;
}
