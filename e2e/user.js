import { execFileSync } from 'node:child_process';

import { test as base, expect } from '@playwright/test';

import { scaleText } from './views';

/** What a user does, in the words of the screens. */
export class User {
  taps = 0;

  constructor(page) {
    this.page = page;
  }

  control(name) {
    const roles = ['button', 'radio', 'checkbox', 'tab'].map((role) =>
      this.page.getByRole(role, { name, exact: true }),
    );
    // A sheet's controls come after those of the page behind it.
    return roles
      .reduce((all, next) => all.or(next))
      .filter({ visible: true })
      .last();
  }

  field(name) {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  map() {
    return this.page.getByTestId('map').filter({ visible: true });
  }

  async centreOf(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  rows() {
    return this.page.getByTestId('observation-list').getByRole('button');
  }

  /** From top to bottom. The list recycles its rows, so their order in the document says nothing. */
  rowSubjects() {
    return this.rows().evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.ariaLabel.split(', ')[0]),
    );
  }

  async tap(...names) {
    for (const name of names) {
      await this.control(name).click();
      this.taps++;
    }
  }

  async fill(fields) {
    for (const [name, value] of Object.entries(fields)) await this.field(name).fill(value);
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  /** Wholly inside the viewport, with nothing on top of it, and without the test scrolling there. */
  async seesInView(target) {
    const element = (target.evaluate ? target : this.text(target)).last();
    await expect(element).toBeInViewport({ ratio: 0.99 });
    const isUncovered = (node) => {
      const { left, width, top, bottom } = node.getBoundingClientRect();
      return [top + 2, bottom - 2].every((y) =>
        node.contains(document.elementFromPoint(left + width / 2, y)),
      );
    };
    await expect.poll(() => element.evaluate(isUncovered)).toBe(true);
  }

  /** Two taps 180 ms apart on one spot, whatever is there by the second. */
  async doubleTap(name, position) {
    const control = this.control(name);
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const spot = [x + (position?.x ?? width / 2), y + (position?.y ?? height / 2)];
    await this.page.mouse.click(...spot);
    await this.page.waitForTimeout(180);
    await this.page.mouse.click(...spot);
  }

  async tab(name) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async open(path = '/') {
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Points the phone's top edge at a magnetic heading. Call it once before opening the app. */
  async point(magneticDeg, pitchDeg = 0) {
    if (!this.sensors) {
      this.sensors = await this.page.context().newCDPSession(this.page);
      await this.sensors.send('Emulation.setSensorOverrideEnabled', {
        enabled: true,
        type: 'absolute-orientation',
      });
    }
    const [yaw, pitch] = [(-magneticDeg * Math.PI) / 360, (pitchDeg * Math.PI) / 360];
    const { sin, cos } = Math;
    const quaternion = {
      x: cos(yaw) * sin(pitch),
      y: sin(yaw) * sin(pitch),
      z: sin(yaw) * cos(pitch),
      w: cos(yaw) * cos(pitch),
    };
    await this.sensors.send('Emulation.setSensorOverrideReadings', {
      type: 'absolute-orientation',
      reading: { quaternion },
    });
  }

  standAt(latitude, longitude, accuracy = 5) {
    return this.page.context().setGeolocation({ latitude, longitude, accuracy });
  }

  async toBearingStep(coordinates = '46.948000, 7.447400', azimuth = '90') {
    await this.tap('Bearing capture');
    await this.fill({ Coordinates: coordinates });
    await this.tap('Next');
    await this.fill({ Azimuth: azimuth });
  }

  async save(subject) {
    if (subject) await this.fill({ 'Species or subject': subject });
    await this.tap('Save');
    await expect(this.control('Find again')).toBeVisible();
    await expect(this.page).toHaveURL(/observation\/[\da-f-]{36}/);
  }

  async saveBearing(subject, { coordinates, azimuth, distance = '1000' } = {}) {
    await this.toBearingStep(coordinates, azimuth);
    await this.fill({ Distance: distance });
    await this.tap('Next', 'Continue to form');
    await this.save(subject);
  }

  async startQuick() {
    await this.sees(/^Fix \d+ s old$/);
    await expect(this.text(/^Old GPS fix/)).toHaveCount(0);
    await this.tap('Quick capture');
  }

  async saveQuick(subject, fields = {}) {
    await this.startQuick();
    await this.fill(fields);
    await this.save(subject);
  }

  async attach(button, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(files);
  }

  /** Downloads the ZIP and reads it with the system's own unzip. */
  async createZip() {
    const downloading = this.page.waitForEvent('download');
    await this.tap('Create ZIP');
    const download = await downloading;
    const file = await download.path();
    const unzip = (...args) => execFileSync('unzip', args, { maxBuffer: 1e8 });
    unzip('-t', file);
    return {
      file,
      name: download.suggestedFilename(),
      entries: unzip('-Z1', file).toString().trim().split('\n'),
      read: (entry) => unzip('-p', file, entry),
      records: JSON.parse(unzip('-p', file, 'observations.json')),
    };
  }

  /** The record on screen, as it is stored. */
  async stored() {
    await this.tap('Export this record');
    const { records } = await this.createZip();
    await this.tap('Back');
    return records[0];
  }

  mediaFiles() {
    return this.page.evaluate(async () => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('media', { create: true });
      return Array.fromAsync(folder.keys());
    });
  }
}

/** Every test also checks that the page throws nothing and that no request leaves its origin. */
export const test = base.extend({
  textPercent: [100, { option: true }],

  user: async ({ page, context, baseURL, textPercent }, provide) => {
    await page.addInitScript(scaleText, textPercent);
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    context.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(baseURL) && !url.startsWith('data:')) faults.push(`Request to ${url}`);
    });
    await provide(new User(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
