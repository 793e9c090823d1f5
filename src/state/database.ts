import { randomUUID } from 'expo-crypto';

import { Database } from '@/data/database';
import { deviceDisk } from '@/data/deviceDisk';

export const newId = (): string => randomUUID();

export const database = new Database({ disk: deviceDisk, now: () => Date.now(), newId });

export const { catalog } = database;
