import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import type {Category} from '../../protocol/catalog';
import {
  createCatalogLabels,
  type CatalogLabels,
} from '../../protocol/createCatalogLabels';
import {createI18n} from '../../src/i18n/createI18n';
import {getLocaleTag, matchLanguage} from '../../src/i18n/languageMatching';

/** Operates the page. Controls are named by translation key, so a scenario works in every language. */
export class ScenarioUser {
  readonly labels: CatalogLabels;
  private readonly page: Page;
  private readonly t: TFunction;

  constructor(page: Page, languageTag: string) {
    const language = matchLanguage([languageTag]);
    this.page = page;
    this.labels = createCatalogLabels(language);
    this.t = createI18n(language, getLocaleTag(language, [languageTag])).t;
  }

  async pressButton(key: string): Promise<void> {
    await this.page
      .getByRole('button', {name: this.t(key), exact: true})
      .last()
      .click();
  }

  /** Presses the first row that contains the text of `key`. */
  async pressRow(key: string): Promise<void> {
    await this.page
      .getByRole('button', {name: this.t(key)})
      .first()
      .click();
  }

  async expandCategory(category: Category): Promise<void> {
    const name = this.labels.getCategoryName(category);
    await this.page
      .getByRole('button', {name, expanded: false})
      .first()
      .click();
  }

  async typeText(text: string): Promise<void> {
    await this.page.getByRole('textbox').fill(text);
  }
}
