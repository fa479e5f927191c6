import type {ExportElement} from './ExportElement';

/** One faulty source can repeat a problem a million times. */
const MAX_MESSAGE_COUNT_PER_TYPE = 10;

export class WarningLog {
  private readonly messages: string[] = [];
  private readonly countsByType = new Map<string, number>();

  addWarning(element: ExportElement, message: string): void {
    const type = element.attributes.type ?? element.name;
    const count = (this.countsByType.get(type) ?? 0) + 1;
    this.countsByType.set(type, count);

    if (count <= MAX_MESSAGE_COUNT_PER_TYPE) {
      this.messages.push(`Line ${element.lineNumber}: ${message}`);
    }
  }

  getMessages(): string[] {
    const summaries = [...this.countsByType]
      .filter(([, count]) => count > MAX_MESSAGE_COUNT_PER_TYPE)
      .map(
        ([type, count]) =>
          `${type} has ${count} warnings; the first ${MAX_MESSAGE_COUNT_PER_TYPE} are shown`,
      );

    return [...this.messages, ...summaries];
  }
}
