import { MAX_TITLE_LENGTH } from '../limits';

/** Moves the part of `text` that exceeds the title limit to the start of the description. */
export function fitTitle(
  text: string,
  descriptionLines: readonly string[] = [],
): { title: string; description: string } {
  const allowedText = Array.from(text).slice(0, MAX_TITLE_LENGTH).join('');
  if (allowedText === text) {
    return { title: text, description: descriptionLines.join('\n') };
  }
  const splitOffset =
    allowedText.lastIndexOf('. ') + 1 ||
    allowedText.lastIndexOf(' ') + 1 ||
    allowedText.length;
  return {
    title: text.slice(0, splitOffset).trim(),
    description: [text.slice(splitOffset).trim(), ...descriptionLines].join(
      '\n',
    ),
  };
}
