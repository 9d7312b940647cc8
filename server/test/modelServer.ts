import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

type Responder = (response: ServerResponse) => void;

export function respondWithJson(status: number, body: unknown): Responder {
  return (response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function respondWithMessage(message: object, finishReason = 'stop'): Responder {
  return respondWithJson(200, {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } }],
  });
}

export function respondWithOutput(output: unknown): Responder {
  return respondWithMessage({ content: JSON.stringify(output) });
}

/** Starts a loopback chat-completions server for the current test. */
export async function startModelServer(respond: Responder) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const recordedRequest = { method, url, headers, body: await json(request), isClosed: false };
    response.on('close', () => (recordedRequest.isClosed = true));
    requests.push(recordedRequest);
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { requests, baseUrl: `http://127.0.0.1:${server.address().port}/v1` };
}
