import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export interface ImportChoices {
  name?: string;
  delimiter?: 'Comma' | 'Semicolon' | 'Tab';
}

/** Uses the browser preview as a person would, through what is visible. Tests, benchmarks and screenshots share it. */
export class Driver {
  constructor(readonly page: Page) {}

  find(role: Role, name: Name, within: Locator | Page = this.page): Locator {
    return within.getByRole(role, { name, exact: true });
  }

  text(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A sheet's button wins over one of the same name on the screen under it. */
  async tap(...names: Name[]): Promise<void> {
    for (const name of names) await this.find('button', name).last().click();
  }

  choose(group: Name, option: Name): Promise<void> {
    return this.find('radio', option, this.find('radiogroup', group).last()).click();
  }

  async select(label: string, option: string): Promise<void> {
    await this.tap(new RegExp(`^${label}: `));
    await this.choose(label, option);
  }

  toggle(name: string): Promise<void> {
    return this.find('switch', name).click();
  }

  type(label: string, text: string): Promise<void> {
    return this.find('textbox', label).last().fill(text);
  }

  async closeSheet(): Promise<void> {
    await this.tap('Close');
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  async pickFile(content: string | Buffer, name: string = 'table', button: string = 'Import file'): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles({ name: `${name}.csv`, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  async review(content: string | Buffer, { name, delimiter = 'Comma' }: ImportChoices = {}): Promise<void> {
    await this.pickFile(content, name);
    await this.choose('Delimiter', delimiter);
    await this.tap('Review');
    await this.find('button', 'Accept').waitFor();
  }

  async takeSuggestions(): Promise<void> {
    for (const question of await this.find('radiogroup', /: your answer$/).all())
      await question.getByRole('radio').first().click();
  }

  /** From the Library to the new Source's grid, saying yes to every suggestion. */
  async addSource(content: string | Buffer, choices?: ImportChoices): Promise<void> {
    await this.review(content, choices);
    await this.takeSuggestions();
    await this.tap('Accept');
    await this.find('button', 'New shaping').waitFor();
  }

  async saveAs(button: 'Save as recipe' | 'Save report', name: string): Promise<void> {
    await this.tap(button);
    await this.type(button === 'Save report' ? 'Title' : 'Name', name);
    await this.tap('Save');
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  /** Taps "Share CSV" in the open export sheet, and closes the sheet. */
  async download(): Promise<{ name: string; text: string }> {
    const [file] = await Promise.all([this.page.waitForEvent('download'), this.tap('Share CSV')]);
    await this.closeSheet();
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
  }

  /** Goes back screen by screen, discarding any draft. */
  async backToLibrary(): Promise<void> {
    while (!(await this.find('button', 'Settings').isVisible())) {
      const discard = this.find('button', 'Discard');
      await ((await discard.isVisible()) ? discard.click() : this.tap('Back'));
    }
  }
}
