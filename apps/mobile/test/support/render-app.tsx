import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import path from 'node:path';
import { AppRoot } from '../../src/app-root';
import { writeCredentials } from '../../src/session/stored-credentials';
import type { TestProfile } from './builders';
import { createFakeDevice, type FakeDevice } from './fake-device';

const routeContext = getMockContext(path.join(__dirname, '../../src/app'));

interface RenderOptions {
  /** Signs this profile in before the app starts. */
  profile?: TestProfile;
  url?: string;
  device?: FakeDevice;
}

/** Starts the whole app against the real server, and returns the device that it runs on. */
export async function renderApp({ profile, url = '/', device = createFakeDevice() }: RenderOptions = {}) {
  if (profile) {
    await writeCredentials(device, { token: profile.token, profileId: profile.id });
  }
  await render(
    <AppRoot dependencies={device}>
      <ExpoRoot context={routeContext} location={url} />
    </AppRoot>,
  );
  return device;
}

/** Stops the app and starts it again. Only what `device` stores survives. */
export async function restartApp(device: FakeDevice, url = '/') {
  await screen.unmount();
  await renderApp({ device, url });
}
