import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseXml } from '@rgrove/parse-xml';

export const inApp = (...parts) => path.resolve(__dirname, '../..', ...parts);

export const readText = (...parts) => readFileSync(inApp(...parts), 'utf8');

export const readXml = (...parts) => parseXml(readText(...parts)).root;

const elementsOf = element => element.children.filter(child => child.type === 'element');

/** The attributes of every element called `name`, at any depth. */
export const findAll = (element, name) =>
  elementsOf(element).flatMap(child => [
    ...(child.name === name ? [child.attributes] : []),
    ...findAll(child, name),
  ]);

function plistValue(element) {
  const items = elementsOf(element).map(plistValue);
  if (element.name === 'array') return items;
  if (element.name === 'dict') {
    return Object.fromEntries(
      items.flatMap((key, index) => (index % 2 ? [] : [[key, items[index + 1]]])),
    );
  }
  return { true: true, false: false }[element.name] ?? element.text;
}

export const readPlist = (...parts) => plistValue(elementsOf(readXml(...parts))[0]);
