import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';
import { parse as parsePropertyList } from 'plist';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  textNodeName: 'text',
  parseTagValue: false,
});

export function readText(path: string) {
  return readFileSync(path, 'utf8');
}

/** Throws when the file is not well-formed. */
export function readXml(path: string) {
  return xmlParser.parse(readText(path), true);
}

export function readPropertyList(path: string) {
  return parsePropertyList(readText(path));
}

const PNG_COLOR_TYPE_RGB = 2;

export function readPngHeader(path: string) {
  const bytes = readFileSync(path);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    isOpaque: bytes[25] === PNG_COLOR_TYPE_RGB,
  };
}
