import { randomUUID } from 'node:crypto';
import { generateEmail } from './profiles.ts';

export function createClient(profile, overrides) {
  return profile.post('/clients', { id: randomUUID(), name: 'Lagoon Media', email: generateEmail(), ...overrides });
}

export async function createProject(profile, overrides = {}) {
  const clientId = overrides.clientId ?? (await createClient(profile)).id;
  return profile.post('/projects', { id: randomUUID(), clientId, name: 'Rebrand', ...overrides });
}
