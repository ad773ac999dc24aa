import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { eventually } from '../../e2e/support/eventually';
import { freePort } from '../freePort.js';

/** nginx on loopback in front of the servers, set up as docs/server.md shows. */
export async function startNginx(folder: string, serverUrls: string[]) {
  const url = `http://127.0.0.1:${await freePort()}`;
  const config = path.join(folder, 'nginx.conf');
  writeFileSync(
    config,
    `daemon off; master_process off; pid nginx.pid; error_log nginx.log; events {}
    http {
      access_log off; client_body_temp_path body; proxy_temp_path proxy;
      upstream newsvocab { ${serverUrls.map((server) => `server ${new URL(server).host} fail_timeout=1s;`).join(' ')} }
      server {
        listen ${new URL(url).host};
        client_max_body_size 4m;
        location / {
          proxy_pass http://newsvocab;
          proxy_set_header X-Forwarded-For $proxy_add_x_forwarded_for;
        }
      }
    }`,
  );
  const nginx = spawn('nginx', ['-p', folder, '-c', config], { stdio: 'inherit' });
  await once(nginx, 'spawn');
  await eventually(() => fetch(`${url}/health`));
  return { url, close: () => nginx.kill() };
}
