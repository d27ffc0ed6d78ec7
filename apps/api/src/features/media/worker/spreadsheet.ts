import ssf from 'ssf';
import type { Attributes, OfficePackage, OfficeReader } from './office-package';

/** Excel shows its default date format in the reader's own way, which is unknown here. */
const DEFAULT_DATE = 'yyyy-mm-dd';

/** Collects the text of values and strings, without the readings that Japanese text carries. */
function valueCollector() {
  let value = '';
  let isInValue = false;
  let isInReading = false;
  return {
    open(name: string) {
      if (name === 'rPh') isInReading = true;
      isInValue = (name === 't' || name === 'v') && !isInReading;
    },
    text(piece: string) {
      if (isInValue) value += piece;
    },
    close(name: string) {
      if (name === 'rPh') isInReading = false;
      isInValue = false;
    },
    take() {
      const taken = value;
      value = '';
      return taken.replace(/_x([\dA-F]{4})_/g, (_, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      );
    },
  };
}

async function readSharedStrings(office: OfficePackage, main: string): Promise<string[]> {
  const [part = ''] = await office.partsOfType(main, 'sharedStrings');
  const strings: string[] = [];
  const values = valueCollector();
  await office.parse(part, {
    ...values,
    close(name) {
      values.close(name);
      if (name === 'si') strings.push(values.take());
    },
  });
  return strings;
}

/** By cell style: a format's code, or the number of a built-in one. */
async function readNumberFormats(office: OfficePackage, main: string) {
  const [part = ''] = await office.partsOfType(main, 'styles');
  const codes = new Map<string, string | undefined>();
  const formats: (string | number)[] = [];
  let isInCellStyles = false;
  await office.parse(part, {
    open(name, { numFmtId = '0', formatCode }) {
      if (name === 'numFmt') codes.set(numFmtId, formatCode);
      if (name === 'cellXfs') isInCellStyles = true;
      if (name === 'xf' && isInCellStyles) formats.push(codes.get(numFmtId) ?? Number(numFmtId));
    },
  });
  return formats;
}

/** Returns the way to show a cell as Excel does: a date is stored as a bare number. */
async function cellFormatter(office: OfficePackage, main: string) {
  const strings = await readSharedStrings(office, main);
  const formats = await readNumberFormats(office, main);
  const [properties] = await office.find(main, 'workbookPr');
  const date1904 = ['1', 'true'].includes(properties?.date1904 ?? '');

  return (value: string, { t: type = 'n', s: style = '0' }: Attributes): string => {
    if (value === '') return '';
    if (type === 's') return strings[Number(value)] ?? '';
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    if (type !== 'n') return value;
    try {
      const format = formats[Number(style)] ?? 0;
      return ssf.format(format, Number(value), { date1904, dateNF: DEFAULT_DATE });
    } catch {
      return value;
    }
  };
}

export const readXlsx: OfficeReader = async (office, main, length) => {
  const shown = (await office.find(main, 'sheet')).filter(
    ({ state = 'visible' }) => state === 'visible',
  );
  const show = await cellFormatter(office, main);
  let text = '';
  const isDone = () => text.length >= length;

  for (const sheet of await office.resolve(main, shown)) {
    const values = valueCollector();
    let cell: Attributes = {};
    await office.parse(sheet, {
      ...values,
      open(name, attributes) {
        values.open(name);
        if (name === 'c') cell = attributes;
      },
      close(name) {
        values.close(name);
        if (name === 'row') text += '\n';
        if (name !== 'c' || isDone()) return;
        const content = show(values.take(), cell).replace(/\s+/g, ' ').trim();
        if (content) text += `${content}\t`;
      },
      isDone,
    });
  }
  return { text, pageCount: shown.length };
};
