export class FakeFiles {
  textByUri = new Map();
  /** The file that the reader picks next. Null cancels the picker. */
  pickedFile = null;

  async writeCacheFile(fileName, text) {
    const uri = `file:///cache/${fileName}`;
    this.textByUri.set(uri, text);
    return uri;
  }

  async pickFile() {
    return this.pickedFile;
  }

  async clearCache() {
    this.textByUri.clear();
  }

  setPickedText(text) {
    this.pickedFile = { byteCount: Buffer.byteLength(text), readText: async () => text };
  }
}
