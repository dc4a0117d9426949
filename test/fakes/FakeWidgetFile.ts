import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pocketwise-widgets-'));
let fileCount = 0;

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Keeps the widget snapshot in a JSON file in a temporary directory. */
export class FakeWidgetFile {
  filePath = path.join(temporaryDirectory, `snapshot-${fileCount++}.json`);

  async writeSnapshot(json) {
    writeFileSync(this.filePath, json);
  }

  async clearSnapshot() {
    rmSync(this.filePath, { force: true });
  }

  readSnapshot() {
    return existsSync(this.filePath) ? JSON.parse(readFileSync(this.filePath, 'utf8')) : null;
  }
}
