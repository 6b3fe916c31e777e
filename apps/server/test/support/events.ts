import { onTestFinished, vi } from 'vitest';

/** Opens a WebSocket for the current test. `events` and `closeCodes` fill as they arrive. */
export async function subscribeToEvents(serverUrl, token) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/events`);
  const events = [];
  const closeCodes = [];
  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onmessage = ({ data }) => events.push(JSON.parse(data));
  socket.onclose = ({ code }) => closeCodes.push(code);
  onTestFinished(() => socket.close());
  await vi.waitUntil(() => events.length + closeCodes.length > 0, { timeout: 30_000 });
  return { events, closeCodes };
}
