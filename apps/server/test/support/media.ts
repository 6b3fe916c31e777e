import fs from 'node:fs/promises';
import { mediaDirectory } from './test-server.ts';

export async function listStoredFiles(profile) {
  return Array.fromAsync(fs.glob(`profiles/${profile.id}/**/*.*`, { cwd: mediaDirectory }));
}
