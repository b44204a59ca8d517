import { Linking } from 'react-native';
import { runInBackground } from '../../utils/logging';

/** Opens Google's web editor in the system browser, where the owner is signed in. */
export function openWebEditor(editorUri: string): void {
  runInBackground('openWebEditor', Linking.openURL(editorUri));
}
