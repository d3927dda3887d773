export function createFakeFiles() {
  const directories = { exports: new Map(), safetyCopies: new Map() };
  let nextPickedFile = null;
  return {
    directories,
    writeText: async (directory, name, text) => void directories[directory].set(name, text),
    async readText(directory, name) {
      if (!directories[directory].has(name)) throw new Error(`No file ${directory}/${name}.`);
      return directories[directory].get(name);
    },
    listNames: async (directory) => [...directories[directory].keys()],
    deleteFile: async (directory, name) => void directories[directory].delete(name),
    deleteAllFiles: async () => Object.values(directories).forEach((files) => files.clear()),
    shareFile: jest.fn(async () => undefined),
    pickFile: async () => nextPickedFile,
    /** `content` is text or bytes. */
    setNextPickedFile(name, content) {
      const bytes = new Uint8Array(Buffer.from(content));
      nextPickedFile = {
        name,
        byteCount: bytes.length,
        readBytes: async () => bytes,
        readText: async () => Buffer.from(bytes).toString(),
      };
    },
  };
}
