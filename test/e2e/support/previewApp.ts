import type { Locator, Page } from '@playwright/test';

/** The preview's query parameters. `now` is `YYYY-MM-DDTHH:mm`. */
type LaunchOptions = Partial<
  Record<'fixture' | 'now' | 'zone' | 'locale' | 'textScale' | 'reminders' | 'profile', string>
>;

/** Drives one simulated phone in the browser preview. */
export class PreviewApp {
  readonly page: Page;
  /** The app, without the dev panel and the simulated system UI. */
  readonly screen: Locator;
  /** Notifications, the alarm screen and the phone's settings. */
  readonly systemUi: Locator;

  constructor(page: Page) {
    this.page = page;
    this.screen = page.locator('#root');
    this.systemUi = page.locator('#system-ui');
  }

  /**
   * Launches for the first time, by default on Wednesday 2026-06-10 at 07:00. Notifications and alarms cover
   * the app only with `reminders: 'visible'`.
   */
  async launch(options: LaunchOptions = {}, path = '/') {
    await this.openLink(
      `${path}?${new URLSearchParams({ now: '2026-06-10T07:00', reminders: 'hidden', ...options })}`,
    );
  }

  /** Restarts the app at `path`, keeping its data and its clock. */
  async openLink(path: string) {
    await this.page.goto(path);
    await this.waitUntilReady();
  }

  /** The router handles `popstate` as it handles a start: it replaces its whole state with that of the URL. */
  async openLinkWithoutRestart(path: string) {
    await this.page.evaluate((url) => {
      history.replaceState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  async reload() {
    await this.page.reload();
    await this.waitUntilReady();
  }

  private async waitUntilReady() {
    await this.screen.locator('[role=heading]').first().waitFor({ state: 'attached', timeout: 60_000 });
  }

  /** A space also matches a no-break space, which Playwright provides only for a string. */
  getText(text: string | RegExp) {
    const pattern =
      text instanceof RegExp ? new RegExp(text.source.replaceAll(' ', '\\s'), text.flags) : text;
    return this.screen.getByText(pattern, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.screen.getByRole('button', { name, exact: true });
  }

  getField(label: string | RegExp) {
    return this.screen.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Presses the first match as a screen reader does, which needs no wait for the double-tap guard. */
  async activateButton(name: string | RegExp) {
    await this.getButton(name).first().dispatchEvent('click');
  }

  async openTab(name: string) {
    await this.screen.getByRole('tab', { name }).click();
  }

  /** Opens the dev panel, runs `interact` on it and closes it. */
  async withDevPanel(interact: (panel: Locator) => Promise<unknown>) {
    // A role query on the whole page would compute the name of every button in the app.
    const container = this.page.locator('#dev-panel');
    const toggle = container.getByRole('button', { name: 'Dev panel' });
    await toggle.dispatchEvent('click');
    await interact(container.getByRole('complementary', { name: 'Dev panel' }));
    await toggle.dispatchEvent('click');
  }

  /** `wallTime` is `YYYY-MM-DDTHH:mm` in the phone's time zone. */
  async setTime(wallTime: string) {
    await this.withDevPanel(async (panel) => {
      await panel.getByLabel('Date and time').fill(wallTime);
      await panel.getByRole('button', { name: 'Set clock' }).click();
    });
  }

  async selectPanelOption(label: string, option: string) {
    await this.withDevPanel((panel) => panel.getByLabel(label, { exact: true }).selectOption(option));
  }

  async pressPanelButton(name: string) {
    await this.withDevPanel((panel) => panel.getByRole('button', { name, exact: true }).click());
  }
}
