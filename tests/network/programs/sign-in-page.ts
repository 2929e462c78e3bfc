// A Wi-Fi's sign-in page, on the router. A POST signs the phone in.
import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';

createServer((request, response) => {
  if (request.method === 'POST') {
    execFileSync('nft', ['flush chain inet sign_in forward']);
  }
  response.end();
}).listen(80);
