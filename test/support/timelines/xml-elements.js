// Small accessors for a parsed XML document.

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom'

export const parseXml = (text) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml').documentElement

export const listChildren = (element, name) =>
  [...element.childNodes].filter(({ tagName }) => tagName && (name === undefined || tagName === name))

/** `path` is child names joined by slashes. */
export const findAll = (element, path) =>
  path.split('/').reduce((parents, name) => parents.flatMap((parent) => listChildren(parent, name)), [element])

export const readText = (element, path) => findAll(element, path)[0]?.textContent
export const readNumber = (element, path) => Number(readText(element, path))
