/** Text values by key. Phones and the web each have one, in `deviceDisk`. */
export interface Disk {
  /** Every value whose key starts with `prefix`. */
  read(prefix: string): Promise<Map<string, string>>;
  /** Stores the values, and only then removes the keys in `remove`. */
  write(values: readonly (readonly [key: string, value: string])[], remove?: readonly string[]): Promise<void>;
  /** Runs `work` while no other window runs work under the same name. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Passes written values on to the device's other windows. */
  announce(values: readonly (readonly [key: string, value: string])[]): void;
  onAnnounced(listener: (values: [key: string, value: string][]) => void): void;
}
