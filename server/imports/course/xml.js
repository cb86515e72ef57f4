import { SaxesParser } from 'saxes';
import { excerpt, FileRefusal } from '../refusal.js';

const DEEPEST_NESTING = 64;

const localName = name => name.slice(name.indexOf(':') + 1).toLowerCase();

const damaged = (line, fault) =>
  new FileRefusal(
    'FILE_DAMAGED',
    `This file's XML is damaged at line ${line} (${fault}). Correct it, or export it again.`,
  );

/**
 * Goes through an XML text without building a tree, which for a long course would take hundreds of
 * megabytes. `onOpen(element)` and `onClose(element)` get `{ name, parent, attributes, line, text }`.
 */
export function walkXml(xml, { onOpen, onClose }) {
  const parser = new SaxesParser();
  // Blank lines before the XML declaration are not allowed, but are common.
  const start = xml.search(/\S/);
  const blankLines = xml.slice(0, start).split('\n').length - 1;
  const open = [];
  let line = 1;

  function addText(text) {
    const element = open.at(-1);
    if (element?.isLeaf) element.text += text;
  }
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => onClose(open.pop()));
  parser.on('opentag', ({ name, attributes }) => {
    if (open.length === DEEPEST_NESTING) {
      throw new FileRefusal(
        'FILE_TOO_COMPLEX',
        `This file's XML is nested more than ${DEEPEST_NESTING} levels deep, which no course needs.`,
      );
    }
    const parent = open.at(-1);
    if (parent) parent.isLeaf = false;
    line = parser.line + blankLines;
    open.push({
      name: localName(name),
      parent: parent?.name,
      attributes,
      line,
      text: '',
      isLeaf: true,
    });
    onOpen(open.at(-1));
  });
  parser.on('error', ({ message }) => {
    throw damaged(parser.line + blankLines, excerpt(message.replace(/^[\d: ]+|\.$/g, '')));
  });
  parser.write(xml.slice(start));

  parser.on('error', () => {
    // After a bare "&", the parser takes the rest of the file for the name of an entity.
    const hasEnd = open.length > 0 && xml.trimEnd().endsWith(`</${open[0].name}>`);
    if (hasEnd) throw damaged(line, 'perhaps "&" where "&amp;" belongs');
    throw new FileRefusal(
      'FILE_CUT_OFF',
      'This file is cut off before its end. Download or export it again.',
    );
  });
  parser.close();
}
