/** The JPEGs that the diary holds, by file name, read from the browser's storage. */
export const getStoredPhotos = async (page) => {
  const files = await page.evaluate(async () => {
    const settle = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settle(indexedDB.open('diary-photos'));
    const store = database.transaction('files').objectStore('files');
    const [names, blobs] = await Promise.all([store.getAllKeys(), store.getAll()].map(settle));
    database.close();
    const toDataUrl = (blob) =>
      new Promise((resolve) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result);
        reader.readAsDataURL(blob);
      });
    return Promise.all(blobs.map(async (blob, index) => [names[index], await toDataUrl(blob)]));
  });
  return new Map(files.map(([name, url]) => [name, Buffer.from(url.split(',')[1], 'base64')]));
};
