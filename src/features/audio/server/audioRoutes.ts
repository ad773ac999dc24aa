import parseRange from 'range-parser';
import { z } from 'zod';
import type { Db } from '../../../shared/server/database/schema';
import { HttpError } from '../../../shared/server/errors';
import type { Routes } from '../../../shared/server/routes';
import { audioSizeBytes, readAudio } from './narrationStore';

const UNSATISFIABLE = -1;

const noSuchAudio = (): HttpError => new HttpError(404, 'not_found', 'There is no such audio file.');

/** Public, because a media player sends no token, and none may go into an address. */
export const audioRoutes =
  (db: Db): Routes =>
  async (server) => {
    server.get(
      '/audio/:file',
      {
        config: { public: true },
        schema: { summary: "A version's narration, as MP3", params: z.object({ file: z.string() }) },
      },
      async ({ params, headers }, reply) => {
        const fileId = /^([\da-f]{32})\.mp3$/.exec(params.file)?.[1];
        const size = fileId && (await audioSizeBytes(db, fileId));
        if (!fileId || !size) throw noSuchAudio();

        const ranges = headers.range?.startsWith('bytes=') ? parseRange(size, headers.range, { combine: true }) : [];
        if (ranges === UNSATISFIABLE) {
          reply.header('content-range', `bytes */${size}`);
          throw new HttpError(416, 'range_not_satisfiable', `The file has ${size} bytes.`);
        }
        // A malformed range, or several, gets the whole file, as HTTP allows.
        const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
        const bytes = await readAudio(db, fileId, range?.start ?? 0, range?.end ?? size - 1);
        if (!bytes) throw noSuchAudio();

        if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
        return reply
          .type('audio/mpeg')
          .headers({
            'accept-ranges': 'bytes',
            'cache-control': 'public, max-age=86400, immutable',
            etag: `"${fileId}"`,
          })
          .send(bytes);
      },
    );
  };
