/** A device's files, in a Map that outlives a restart. `beforeKeeping` runs when a download has arrived. */
export function fileDeviceOn(files) {
  const key = ({ shelf, fileId }) => `${shelf}/${fileId}`;
  const device = {
    downloads: 0,
    beforeKeeping: async () => {},
    list: async () => [...files.values()].map(({ copy }) => copy),
    async download(copy, { url, signal }) {
      device.downloads += 1;
      const bytes = Buffer.from(await (await fetch(url, { signal })).arrayBuffer());
      await device.beforeKeeping();
      files.set(key(copy), { copy, bytes });
    },
    async move(copy, shelf) {
      files.set(key({ ...copy, shelf }), { ...files.get(key(copy)), copy: { ...copy, shelf } });
      files.delete(key(copy));
    },
    open: async (copy) => files.get(key(copy)),
    remove: async (copy) => void files.delete(key(copy)),
    removeAll: async () => files.clear(),
  };
  return device;
}
