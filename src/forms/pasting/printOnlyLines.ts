import { createQuestion, createQuestionItem } from '../itemDefaults';
import type { Item } from '../types';
import type { Line } from './lines';

// Page numbers, copyright footers, and the "Name: ____" line of a worksheet.
const PRINT_ONLY_LINE =
  /^(?:page \d+(?: (?:of|\/) \d+)?|\d+ \| p ?a ?g ?e|- \d+ -)$|^©|^(?:(?:student |full )?name|date|class|period|score) ?:? ?_{3}/i;
const NAME_BLANK = /^((?:student |full )?name) ?:? ?_{3,} ?/i;

interface Separation {
  contentLines: Line[];
  printOnlyLines: Line[];
  /** The question for the first "Name: ____", without which no grade could be attributed. */
  nameItems: Item[];
}

export function separatePrintOnlyLines(lines: readonly Line[]): Separation {
  const separation: Separation = {
    contentLines: [],
    printOnlyLines: [],
    nameItems: [],
  };
  const { contentLines, printOnlyLines, nameItems } = separation;
  for (const line of lines) {
    const nameLabel = nameItems.length === 0 && NAME_BLANK.exec(line.text)?.[1];
    if (nameLabel) {
      nameItems.push(
        createQuestionItem(createQuestion('short'), {
          title: nameLabel,
          required: true,
        }),
      );
      const text = line.text.replace(NAME_BLANK, '');
      if (text !== '') {
        printOnlyLines.push({ ...line, text });
      }
    } else if (PRINT_ONLY_LINE.test(line.text)) {
      printOnlyLines.push(line);
    } else {
      contentLines.push(line);
    }
  }
  return separation;
}
