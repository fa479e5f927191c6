import {parseTimestamp} from '../parseTimestamp';
import {convertUnit} from './convertUnit';

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i;

/** An attribute that is missing or cannot be read. */
export class AttributeError extends Error {}

/** An XML element of an export. Its `read` methods throw an `AttributeError`. */
export class ExportElement {
  readonly children: ExportElement[] = [];

  constructor(
    readonly name: string,
    readonly attributes: Partial<Record<string, string>>,
    readonly lineNumber: number,
  ) {}

  formatAttribute(name: string): string {
    return `${name}=${JSON.stringify(this.attributes[name])}`;
  }

  createError(name: string, reason: string): AttributeError {
    return new AttributeError(`${this.formatAttribute(name)} ${reason}`);
  }

  hasAttribute(name: string): boolean {
    return Boolean(this.attributes[name]);
  }

  readText(name: string, defaultText?: string): string {
    const text = this.attributes[name]?.trim() || defaultText;
    if (text === undefined) {
      throw new AttributeError(`${name} is missing`);
    }
    return text;
  }

  readNumber(name: string): number {
    const text = this.readText(name);
    if (!NUMBER_PATTERN.test(text)) {
      throw this.createError(name, 'is not a number such as 1234.5');
    }
    return Number(text);
  }

  readTimeMs(name: string): number {
    const epochMs = parseTimestamp(this.readText(name));
    if (epochMs === null) {
      throw this.createError(
        name,
        'is not a date such as 2027-01-09 07:30:00 +0100',
      );
    }
    return epochMs;
  }

  /** Reads the number in attribute `name`, which is in `sourceUnit`, as a number in `targetUnit`. */
  readQuantity(name: string, sourceUnit: string, targetUnit: string): number {
    const quantity = convertUnit(this.readNumber(name), sourceUnit, targetUnit);
    if (quantity === null) {
      throw this.createError(
        name,
        `cannot be converted from "${sourceUnit}" to "${targetUnit}"`,
      );
    }
    return quantity;
  }
}
