import { createServer, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../support/loopback.ts';

/** Starts a loopback SMTP server. `replies` overrides the reply to a command; null sends none. */
export async function startSmtpServer(replies: Record<string, string | null> = {}) {
  const commands: string[] = [];
  const messageLines: string[] = [];
  const sockets: Socket[] = [];

  const server = createServer((socket) => {
    let isReadingMessage = false;
    sockets.push(socket);
    socket.write('220 localhost\r\n');
    createInterface({ input: socket, crlfDelay: Infinity })
      .on('error', () => socket.destroy())
      .on('line', (line) => {
        if (isReadingMessage && line !== '.') {
          messageLines.push(line);
          return;
        }
        commands.push(line);
        isReadingMessage = line === 'DATA';
        const defaultReply = isReadingMessage ? '354 Continue' : '250 OK';
        const reply = replies[line.split(' ')[0]];
        if (reply !== null) socket.write(`${reply ?? defaultReply}\r\n`);
      });
  });
  const port = await listenOnLoopback(server);

  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });
  return { url: `smtp://127.0.0.1:${port}`, commands, messageLines };
}
