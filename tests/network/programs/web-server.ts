// The relay list, the IP echo and the transfer host, over HTTP and HTTPS. It is also the TLS proxy
// in front of the operator API, and a TCP echo service.
import { createHash, randomBytes } from 'node:crypto';
import { appendFileSync, readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';

import { ECHO_PORT, OPERATOR_API_PORT } from '../testbed/addresses';

function sendRandomBytes(response: http.ServerResponse, byteCount: number): void {
  const body = randomBytes(byteCount);
  response.setHeader('X-Sha256', createHash('sha256').update(body).digest('hex')).end(body);
}

function sendBodyChecksum(request: http.IncomingMessage, response: http.ServerResponse): void {
  request.pipe(createHash('sha256').setEncoding('hex')).pipe(response);
}

function forwardToOperatorApi(request: http.IncomingMessage, response: http.ServerResponse): void {
  const { method, url: path, headers } = request;
  const apiRequest = http
    .request({ host: '127.0.0.1', port: OPERATOR_API_PORT, method, path, headers })
    .on('response', (reply) => reply.pipe(response.writeHead(reply.statusCode!, reply.headers)))
    .on('error', (error) => response.destroy(error));
  request.pipe(apiRequest);
}

function handleRequest(request: http.IncomingMessage, response: http.ServerResponse): void {
  const { pathname, searchParams } = new URL(request.url!, 'http://localhost');
  const sourceIp = request.socket.remoteAddress?.replace('::ffff:', '');
  switch (pathname) {
    case '/ip':
      response.end(sourceIp);
      break;
    case '/relay-list':
      appendFileSync('/run/relay-list-requests.log', `${sourceIp}\n`);
      response.end(readFileSync('/run/relay-list.csv'));
      break;
    case '/download':
      sendRandomBytes(response, Number(searchParams.get('byteCount')));
      break;
    case '/upload':
      sendBodyChecksum(request, response);
      break;
    default:
      forwardToOperatorApi(request, response);
  }
}

net
  .createServer((socket) => socket.pipe(socket).on('error', () => socket.destroy()))
  .listen(ECHO_PORT);
http.createServer(handleRequest).listen(80);
https
  .createServer({ cert: process.env.CERTIFICATE, key: process.env.PRIVATE_KEY }, handleRequest)
  .listen(443);
