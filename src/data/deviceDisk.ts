import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Disk } from './disk';

/** A phone runs one copy of the app, so there is no other window to wait for or to tell. */
export const deviceDisk: Disk = {
  async read(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return new Map(pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value]])));
  },
  async write(values, remove = []) {
    // AsyncStorage refuses an empty batch.
    if (values.length > 0) await AsyncStorage.multiSet(values);
    if (remove.length > 0) await AsyncStorage.multiRemove(remove);
  },
  exclusively: (_name, work) => work(),
  announce: () => undefined,
  onAnnounced: () => undefined,
};
