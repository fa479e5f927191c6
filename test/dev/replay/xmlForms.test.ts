import {readFileSync} from 'node:fs';
import path from 'node:path';

import {loadExport} from '../../../dev/replay/loadExport';

const XML = readFileSync(
  path.join(__dirname, '../../fixtures/exports/oneDay.xml'),
  'utf8',
);

it.each([
  {form: 'CRLF line ends', chunks: [XML.replaceAll('\n', '\r\n')]},
  {form: 'a byte order mark', chunks: [`\uFEFF${XML}`]},
  {
    form: 'another attribute order',
    chunks: [XML.replace(/( type="\w+")(.* value="\w+")/g, '$2$1')],
  },
  {form: 'one character per chunk', chunks: [...XML]},
  {
    form: 'the control character of iOS 16',
    chunks: [XML.replace('MotionContext', 'Motion\vContext')],
  },
  {
    form: 'the repeated startDate of iOS 16',
    chunks: [XML.replace(' sum=', ' startDate="a" startDate="b" sum=')],
  },
  {
    form: 'the malformed DTD of iOS 16',
    chunks: [
      XML.replace('\n]>', '\n<!ATTLIST Eye\n<!ELEMENT Lens EMPTY>\n>\n]>'),
    ],
  },
])('reads the same entries with $form', async ({chunks}) => {
  expect(await loadExport(chunks)).toEqual(await loadExport([XML]));
});

it.each([
  {form: 'an empty file', xml: '', expected: 'The file is empty'},
  {
    form: 'a truncated file',
    xml: XML.slice(0, 300),
    expected: /at line 7:\d+: unclosed tag/,
  },
  {
    form: 'binary data',
    xml: 'PK\u0003\u0004',
    expected: 'not well-formed UTF-8 XML',
  },
  {
    form: 'export_cda.xml',
    xml: '<ClinicalDocument/>',
    expected: 'The root element is <ClinicalDocument>',
  },
  {
    form: 'an export without records',
    xml: '<HealthData/>',
    expected: 'holds no readable record',
  },
])('rejects $form', async ({xml, expected}) => {
  await expect(loadExport([xml])).rejects.toThrow(expected);
});
