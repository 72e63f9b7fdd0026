import { DAY, MINUTE, SECOND } from "@football/domain/time";
import { cachedByKey } from "../../platform/cache";
import type { Context, Feature } from "../../platform/context";
import { ApiError, notFound } from "../../platform/http/api-error";
import { Spacer } from "../../platform/turns";
import { downloadPicture } from "./download";
import type { Picture } from "./tables";

/** The provider throttles its pictures and names no rate. */
const DOWNLOAD_SPACING = SECOND / 20;
const LONGEST_WAIT = 5 * SECOND;
const RETRY_AFTER = 15 * MINUTE;
const MAX_KEPT_BYTES = 16 * 1024 * 1024;

function unavailable(): ApiError {
  return new ApiError(503, "picture_unavailable", "The picture could not be fetched yet.", 60);
}

function createPictureLoader(context: Context): (id: string) => Promise<Picture> {
  const { db, now, log } = context;
  const downloads = new Spacer();

  async function fetchAndStore(id: string, source: string): Promise<Picture> {
    if (downloads.wait > LONGEST_WAIT) throw unavailable();
    await downloads.takeTurn(DOWNLOAD_SPACING);
    const picture = await downloadPicture(context, source).catch((err: unknown) =>
      log.warn({ err }, "a picture could not be fetched"),
    );
    const outcome = picture
      ? { type: picture.type, base64: picture.bytes.toString("base64") }
      : { retryAt: now() + RETRY_AFTER };
    await db.updateTable("pictures").set(outcome).where("id", "=", id).execute();
    if (!picture) throw notFound("picture");
    return picture;
  }

  return async (id) => {
    const row = await db.selectFrom("pictures").selectAll().where("id", "=", id).executeTakeFirst();
    if (row?.type && row.base64)
      return { type: row.type, bytes: Buffer.from(row.base64, "base64") };
    if (!row || now() < (row.retryAt ?? 0)) throw notFound("picture");
    return fetchAndStore(id, row.source);
  };
}

/** Badges and photos, each fetched from the provider when it is first wanted and kept for good. */
export function picturesFeature(context: Context): Feature {
  const load = createPictureLoader(context);
  const pictureOf = cachedByKey<string, Picture>(
    { topics: [], keyOf: (id) => id, limit: MAX_KEPT_BYTES, sizeOf: ({ bytes }) => bytes.length },
    (_context, id) => load(id),
  );
  return {
    routes({ file }) {
      file("/pictures/:id{[\\w-]{16}}", async ({ id = "" }) => {
        const { type, bytes } = await pictureOf(context, id);
        const headers = {
          "content-type": type,
          "cache-control": `public, max-age=${(365 * DAY) / SECOND}, immutable`,
        };
        return new Response(bytes, { headers });
      });
    },
  };
}
