import { DAY } from "@football/domain/time";
import type { Measures } from "../../platform/linear-model";
import { committedUsage } from "../tagging/linker/name-usage";
import { angleMeasures, matchMeasures, moveMeasures } from "./event-measures";
import { isDated, type Channel, type Profile } from "./profile";
import type { Story } from "./story";
import type { StoryShelf } from "./story-shelf";
import { subjectChannels, termMeasures } from "./term-measures";

/** Further articles give a story no more pull, or the largest would swallow its neighbours. */
const ESTABLISHED = 4;
const STAR_ARTICLES = 200;

function generalMeasures(profile: Profile, story: Story): Measures {
  const { size } = story.members;
  const latest = story.latest().map(({ article }) => article);
  const { language, category, publisher, summary } = profile.article;
  // A backlog that one poll found may span weeks.
  const undated = !isDated(profile.article) && !latest.some(isDated);
  const sameCategory = latest.filter((other) => other.category === category).length / latest.length;
  const teamShares = [...profile.terms.team.keys()].map(
    (id) => (story.terms.team.get(id) ?? 0) / size,
  );
  const [home = 0, away = 0] = teamShares;
  return {
    size: Math.log(Math.min(size, ESTABLISHED)),
    days: undated ? 0 : Math.sqrt(story.distanceTo(profile) / DAY),
    undated: Number(undated),
    samePublisher:
      latest.filter((other) => publisher && other.publisher === publisher).length / latest.length,
    headlineOnly: Number(summary === ""),
    sameLanguage: latest.filter((other) => other.language === language).length / latest.length,
    bothTransfers: category === "transfer" ? sameCategory : 0,
    otherCategory: 1 - sameCategory,
    secondTeam: teamShares.sort((one, other) => other - one)[1] ?? 0,
    fixture: category === "news" ? sameCategory * Math.sqrt(home * away) : 0,
  };
}

/** The press writes of a star every day and on many matters, so sharing his name says less. */
function fameOfShared({ terms }: Profile, story: Story): number {
  let fame = 0;
  for (const [name, prominence] of terms.name) {
    const articles = committedUsage.asSurname(name) + committedUsage.alone(name).count;
    fame = Math.max(fame, prominence * story.shareOf("name", name) * Math.log1p(articles));
  }
  return fame / Math.log(STAR_ARTICLES);
}

/** What one measure means depends on another: shared words say more of news than of transfers. */
function combinedMeasures(measures: Measures, profile: Profile, story: Story): Measures {
  const of = (name: string): number => measures[name] ?? 0;
  const sharesNone = (channel: Channel): number =>
    Number(
      profile.terms[channel].size > 0 &&
        story.terms[channel].size > 0 &&
        of(`${channel} total`) === 0,
    );
  const subject = Math.max(of("name strongest"), of("player strongest"), of("fixture"));
  const news = Number(profile.article.category === "news") * (1 - of("otherCategory"));
  const star = fameOfShared(profile, story);
  return {
    star,
    "star news": star * news,
    "star words": star * of("word cosine"),
    "news words": news * of("word cosine"),
    "news name": news * of("name strongest"),
    "words in one language": of("sameLanguage") * of("word total"),
    "subject and words": subject * of("word total"),
    "same move": of("bothTransfers") * of("player strongest"),
    "other move": of("bothTransfers") * of("player conflict"),
    "no team shared": sharesNone("team"),
    "no player shared": sharesNone("player"),
    "nobody shared": Number(subjectChannels.every((channel) => of(`${channel} total`) === 0)),
    "team and name": Math.sqrt(of("team cosine") * of("name strongest")),
    "subject of many": of("size") * subject,
    "subject across languages": (1 - of("sameLanguage")) * subject,
  };
}

/** How well an article fits a story. */
export function likenessOf(profile: Profile, story: Story, shelf: StoryShelf): Measures {
  const measures = Object.assign(
    termMeasures(profile, story, shelf),
    generalMeasures(profile, story),
    moveMeasures(profile, story),
    matchMeasures(profile, story),
    angleMeasures(profile, story),
  );
  return Object.assign(measures, combinedMeasures(measures, profile, story));
}
