import { startTemporaryStack } from '../../dev/scripts/temporaryStack.mts';

export default async function startStack() {
  const { serverUrl, fakesUrl, previewUrl, startPreview, stopStack } =
    await startTemporaryStack();
  try {
    await startPreview();
  } catch (error) {
    await stopStack();
    throw error;
  }
  process.env.STACK_URLS = JSON.stringify({ serverUrl, fakesUrl, previewUrl });
  return stopStack;
}
