import { EventEmitter, once } from 'node:events';
import { Hono } from 'hono';
import { expect, it } from 'vitest';
import { startHttpServer } from './httpServer';

it('completes a request that is in progress when it closes', async () => {
  const events = new EventEmitter();
  const app = new Hono().get('/', async (context) => {
    events.emit('request');
    await once(events, 'respond');
    return context.text('complete');
  });
  const server = await startHttpServer(app, 0);
  const responseText = fetch(`http://127.0.0.1:${server.port}`).then((response) => response.text());
  await once(events, 'request');

  const closing = server.close();
  events.emit('respond');
  await closing;

  expect(await responseText).toBe('complete');
});
