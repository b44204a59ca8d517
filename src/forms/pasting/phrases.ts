// Whole lines that have a fixed role in a worksheet.

export const LABELED_INSTRUCTION =
  /^(?:instructions?|directions?|note) ?(?::|$)/i;
export const INSTRUCTION =
  /^(?:please )?(?:answer (?:all|each|every|the|these)|(?:choose|circle|select|tick) the (?:best|correct) |read each|(?:fill in|fill out|complete|return) this|(?:return|reply) by|you have \d|good luck|thank)[^?]*$/i;
export const QUESTION_TYPE_HEADING =
  /^(?:[ivx]{1,4}\. )?(?:multiple[ -]choice|true ?(?:or|\/) ?false|short[ -]answers?|fill[ -]in[ -]the[ -]blanks?|essay|matching)(?: questions)?(?: ?\([^()]{0,40}\))?:?$/i;
export const TRUE_FALSE_LINE =
  /^\(?t(?:rue)?(?: ?\/ ?| or | )f(?:alse)?\)?[?.]?$/i;
export const NAME_FIELD = /^(?:\S+ )?name$/i;
export const PAGE_NUMBER = /^\d{1,3}$/;

export const BONUS_QUESTION = /^(?:bonus|extra credit|challenge)\b/i;
