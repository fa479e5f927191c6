import {SaxesParser} from 'saxes';

import {ExportElement} from './ExportElement';

const ROOT_NAME = 'HealthData';

/**
 * Calls `onElement` with each child of the root, complete with its descendants.
 * Rejects if the text is not XML or not an export.
 */
export async function streamExportElements(
  xmlChunks: AsyncIterable<string> | Iterable<string>,
  onElement: (element: ExportElement) => void,
): Promise<void> {
  const parser = new SaxesParser();
  const openElements: ExportElement[] = [];
  let tagStart = {name: '', lineNumber: 1};

  parser.on('error', error => {
    // iOS 16 writes control characters in metadata, and the end of a statistic as a second startDate.
    const isKnownDefect =
      (tagStart.name !== '' &&
        error.message.includes('disallowed character.')) ||
      (tagStart.name === 'WorkoutStatistics' &&
        error.message.includes('duplicate attribute: startDate'));

    if (!isKnownDefect) {
      throw new Error(
        `The file is not well-formed UTF-8 XML, at line ${error.message}`,
      );
    }
  });

  parser.on('opentagstart', ({name}) => {
    if (openElements.length === 0 && name !== ROOT_NAME) {
      throw new Error(
        `The root element is <${name}>, but that of an Apple Health export.xml is <${ROOT_NAME}>`,
      );
    }

    // The parser has read one character past the name, which can be a line end.
    tagStart = {
      name,
      lineNumber: parser.column === 0 ? parser.line - 1 : parser.line,
    };
  });

  parser.on('opentag', ({name, attributes}) => {
    openElements.push(new ExportElement(name, attributes, tagStart.lineNumber));
  });

  parser.on('closetag', () => {
    const element = openElements.pop();
    if (element && openElements.length === 1) {
      onElement(element);
    } else if (element) {
      openElements.at(-1)?.children.push(element);
    }
  });

  for await (const chunk of xmlChunks) {
    parser.write(chunk);
  }

  if (parser.position === 0) {
    throw new Error('The file is empty');
  }
  parser.close();
}
