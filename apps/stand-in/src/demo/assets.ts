import { COMPETITIONS } from "../world/competitions";
import { articlePage } from "./art/article-page";
import { badge, competitionMark } from "./art/emblems";
import { drawPicture, readPictureName } from "./art/pictures";
import { portrait } from "./art/portrait";
import { svg } from "./art/svg";
import { CLUBS } from "./clubs/all-clubs";
import type { Newsroom } from "./news/newsroom";
import type { Universe } from "./universe";

const PORTRAIT_GROUND = '<path d="M0 0h100v100H0z" fill="#d5dce6"/>';

interface Studio {
  universe: Universe;
  newsroom: Newsroom;
  time: number;
}

function drawing(kind: string, name: string, { universe, time }: Studio): string | undefined {
  const id = Number(name);
  switch (kind) {
    case "teams": {
      const club = CLUBS.get(id);
      return club && svg(100, 100, badge(club));
    }
    case "leagues": {
      const competition = COMPETITIONS.find((candidate) => candidate.id === id);
      return competition && svg(100, 100, competitionMark(competition));
    }
    case "players": {
      const player = universe.people.player(id);
      return (
        player &&
        svg(100, 100, PORTRAIT_GROUND + portrait(id, universe.market.clubAt(player, time)))
      );
    }
    case "pictures": {
      const picture = readPictureName(name);
      return picture && drawPicture(picture, universe.people);
    }
    default:
      return undefined;
  }
}

function reply(body: string | undefined, type: string): Response | undefined {
  if (body === undefined) return undefined;
  const headers = {
    "content-type": `${type}; charset=utf-8`,
    "cache-control": "public, max-age=3600",
  };
  return new Response(body, { headers });
}

/** Answers `/demo/articles/ID` and `/demo/{teams,leagues,players,pictures}/NAME.svg`. */
export function assetAt(path: string, studio: Studio): Response | undefined {
  const [, kind = "", name = ""] = /^\/demo\/(\w+)\/([\w-]+)(?:\.svg)?$/.exec(path) ?? [];
  if (kind !== "articles") return reply(drawing(kind, name, studio), "image/svg+xml");
  const article = studio.newsroom.find(name, studio.time);
  return reply(article && articlePage(article), "text/html");
}
