import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { expect, type Locator, type Page, test } from '@playwright/test';

import { API_URL } from './addresses';
import type { Login } from './server';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const EXTENSIONS = { photo: 'jpg', audio: 'm4a', video: 'mp4' };

interface MediaOptions {
  width?: number;
  height?: number;
  seconds?: number;
  byteSize?: number;
  /** A member of `Scene` in server/dev/sample_data/landscapes.py. */
  scene?: string;
}

/** Writes a media file into the test's output directory and returns its path. */
export function generateMedia(kind: keyof typeof EXTENSIONS, { byteSize, ...options }: MediaOptions = {}): string {
  const filePath = test.info().outputPath(`${randomUUID()}.${EXTENSIONS[kind]}`);
  const flags = Object.entries({ ...options, 'byte-size': byteSize ?? 0 }).map(([name, value]) => `--${name}=${value}`);
  execFileSync('.venv/bin/python', ['-m', 'tests.support.generate_media', kind, filePath, ...flags], {
    cwd: SERVER_DIRECTORY,
  });
  return filePath;
}

/** Uploads a file through the API and returns its MediaInfo. */
async function uploadMedia(login: Login, filePath: string) {
  const body = new FormData();
  body.append('file', await openAsBlob(filePath), 'upload');
  const headers = { Authorization: `Bearer ${login.token}` };
  const response = await fetch(`${API_URL}/media`, { method: 'POST', headers, body });
  if (!response.ok) throw new Error(`POST /media returned ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Uploads a generated file and returns the letter element for it. */
export async function createMediaElement(login: Login, kind: keyof typeof EXTENSIONS, options?: MediaOptions) {
  const { key } = await uploadMedia(login, generateMedia(kind, options));
  return { id: randomUUID(), kind, mediaKey: key, ...(kind === 'photo' && { caption: '' }) };
}

/** Answers the open source sheet with files from the library. */
export async function chooseFromLibrary(page: Page, ...filePaths: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose from library|从相册选择/ }).click();
  await (await fileChooser).setFiles(filePaths);
}

export async function addFromLibrary(page: Page, toolName: 'Photo' | 'Video', ...filePaths: string[]) {
  await page.getByRole('button', { name: toolName, exact: true }).click();
  await chooseFromLibrary(page, ...filePaths);
}

/** Draws a row of loops on the given line of the open handwriting pad. */
export async function drawLoops(page: Page, lineIndex = 1) {
  const sheet = page.getByRole('img', { name: /Writing area|书写区域/ });
  await sheet.hover();
  const { x, y } = (await sheet.boundingBox()) ?? { x: 0, y: 0 };
  const movePen = (step: number) =>
    page.mouse.move(
      x + 30 + step * 4 + 14 * Math.sin(step * 0.55),
      y + 50 + lineIndex * 72 + 20 * Math.cos(step * 0.55),
    );
  await movePen(0);
  await page.mouse.down();
  for (let step = 1; step <= 48; step += 1) await movePen(step);
  await page.mouse.up();
}

/** Waits until the `<img>` of `image` has decoded pixels. */
export async function expectImageLoaded(image: Locator) {
  await expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0);
}
