import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { startFaultyNetwork } from './faulty-network';

async function echoServerBehindProxy() {
  const heard = [];
  const server = createServer((request, reply) => {
    heard.push(request.url);
    reply.end('ok');
  }).listen(0, '127.0.0.1');
  new WebSocketServer({ server }).on('connection', (socket) =>
    socket.on('message', (message) => {
      heard.push(String(message));
      socket.send(String(message));
    }),
  );
  await once(server, 'listening');
  const network = await startFaultyNetwork(`http://127.0.0.1:${server.address().port}`);
  onTestFinished(async () => {
    await network.close();
    server.close();
  });

  const socket = new WebSocket(`${network.url}/api/live`);
  const echoed = [];
  socket.on('message', (message) => echoed.push(String(message)));
  await once(socket, 'open');
  return { network, heard, socket, echoed, get: (path) => fetch(network.url + path) };
}

test('dropping /api closes the socket and spares the page', async () => {
  const { network, socket, get } = await echoServerBehindProxy();
  network.drop({ only: '/api' });
  await once(socket, 'close');
  await expect(get('/api/lots')).rejects.toThrow();
  expect((await get('/index.html')).status).toBe(200);

  network.restore();
  expect((await get('/api/lots')).status).toBe(200);
});

test('a stall delivers late and in order', async () => {
  const { network, heard, socket, echoed, get } = await echoServerBehindProxy();
  network.stall({ only: '/api' });
  socket.send('first');
  socket.send('second');
  await get('/index.html');
  expect(heard).toEqual(['/index.html']);

  network.restore();
  await expect.poll(() => echoed).toEqual(['first', 'second']);
});

test('losing replies lets the request through', async () => {
  const { network, heard, socket, echoed, get } = await echoServerBehindProxy();
  network.loseReplies({ only: '/api' });
  socket.send('bid');
  await expect.poll(() => heard).toEqual(['bid']);
  await get('/index.html');

  network.restore();
  await once(socket, 'close');
  expect(echoed).toEqual([]);
});
