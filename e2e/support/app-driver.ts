import type { Locator, Page } from '@playwright/test';

const DEFAULT_START_TIME = '2027-01-09T14:41:00-08:00';

type AccessibleName = string | RegExp;

export interface LaunchOptions {
  path?: string;
  /** Omit for a fresh installation. 0 skips onboarding and leaves the journal empty. */
  sampleDayCount?: number;
  startTime?: string;
  /** Initial state of fakes, by the name that is passed to `persistFakeState`. */
  fakeStates?: Record<string, object>;
}

/** Drives the preview by role and accessible name. A string name must match exactly. */
export class AppDriver {
  /** Matches the console errors that a test provokes on purpose. */
  expectedErrorPattern: RegExp | undefined;

  constructor(
    readonly page: Page,
    private readonly textScale: number,
  ) {}

  async launchApp({
    path = '/',
    sampleDayCount,
    startTime = DEFAULT_START_TIME,
    fakeStates,
  }: LaunchOptions = {}) {
    const states = {
      clock: { offsetMs: Date.parse(startTime) - Date.now() },
      display: { textScale: this.textScale, hasSystemBars: this.textScale === 1 },
      launchRequest: { isResetPending: true, sampleDayCount },
      ...fakeStates,
    };
    await this.page.addInitScript((initialStates) => {
      if (localStorage.length > 0) return;
      for (const [name, state] of Object.entries(initialStates))
        localStorage.setItem(`preview/${name}`, JSON.stringify(state));
    }, states);
    await this.page.goto(path);
    await this.page.locator('#root').getByRole('heading').first().waitFor({ timeout: 60_000 });
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: AccessibleName): Locator {
    return this.page.locator('#root').getByRole(role, { name, exact: true });
  }

  getText(text: AccessibleName): Locator {
    return this.page.locator('#root').getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: AccessibleName) {
    await this.getControl('button', name).first().click();
  }

  async selectRadio(name: AccessibleName) {
    await this.getControl('radio', name).first().click();
  }

  async toggleCheckbox(name: AccessibleName) {
    await this.getControl('checkbox', name).click();
  }

  async openTab(name: string) {
    await this.getControl('tab', name).click();
  }

  async fillField(name: AccessibleName, text: string) {
    await this.getControl('textbox', name).fill(text);
  }

  async pressDialogButton(name: string) {
    await this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  /** Opens the dev panel, runs `performActions` on it and closes it. */
  async useDevPanel(performActions: (panel: Locator) => Promise<unknown>) {
    await this.page.getByRole('button', { name: 'Dev panel' }).click();
    await performActions(this.page.getByRole('complementary', { name: 'Dev panel' }));
    await this.page.getByRole('button', { name: 'Back to app' }).click();
  }

  /** Presses a dev panel button that reloads the page. */
  async restartFromDevPanel(buttonName: string) {
    await this.page.getByRole('button', { name: 'Dev panel' }).click();
    await Promise.all([
      this.page.waitForEvent('load'),
      this.page.getByRole('button', { name: buttonName }).click(),
    ]);
    await this.page.locator('#root').getByRole('heading').first().waitFor();
  }
}
