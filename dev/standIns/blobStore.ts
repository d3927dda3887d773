// Byte arrays by key in IndexedDB. localStorage's limit of 5 MB is below ten years of data.
const STORE_NAME = "blobs";

const databasePromise = new Promise<IDBDatabase>((resolve, reject) => {
  const request = indexedDB.open("gramleaf-preview");
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});

/** Resolves after the commit, so that an immediate reload loses nothing. */
async function runRequest<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>) {
  const transaction = (await databasePromise).transaction(STORE_NAME, "readwrite");
  const request = createRequest(transaction.objectStore(STORE_NAME));
  return new Promise<Result>((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export const blobStore = {
  findBytes: (key: string) =>
    runRequest<Uint8Array<ArrayBuffer> | undefined>((store) => store.get(key)),
  saveBytes: async (key: string, bytes: Uint8Array) =>
    void (await runRequest((store) => store.put(bytes, key))),
  deleteKey: (key: string) => runRequest((store) => store.delete(key)),
  listKeys: async () => (await runRequest((store) => store.getAllKeys())).map(String),
  clear: () => runRequest((store) => store.clear()),
};
