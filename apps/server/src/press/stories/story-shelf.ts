import { DAY } from "@football/domain/time";
import { byChannel, channels, type Channel, type Profile } from "./profile";
import { Story } from "./story";

/** An article joins no story whose articles are all further off than this. */
export const STORY_WINDOW = 2 * DAY;

// As if this many others had been seen, so that a new shelf does not find every term common.
const ASSUMED_OTHERS = 100;
// One story in this many is as rare as a term gets.
const RAREST = 300;
// A term in more stories than this finds none of them, and walking its list would cost the most.
const MOST_HOLDERS = 150;
// Or a name whose story had once split would look common, and keep the parts from joining.
const LEAST_FOR_NAMES = 0.8;
const CANDIDATES = 6;
const teamChannels: readonly Channel[] = ["team", "club"];
const pull: Record<Channel, number> = {
  team: 2,
  club: 1.5,
  player: 3,
  name: 2,
  word: 0.7,
  cue: 0,
  match: 0,
  figure: 0.7,
  mover: 3,
  side: 1,
};

/** The recent stories, findable by their terms. */
export class StoryShelf {
  private readonly stories = new Map<string, Story>();
  private readonly entries = new Map<string, { profile: Profile; story: Story }>();
  private readonly holders = byChannel(() => new Map<string, Set<Story>>());
  private readonly teamArticles = byChannel(() => new Map<string, number>());

  /** Files the article under this story, and under no other. */
  put(profile: Profile, storyId: string): void {
    this.remove(profile.article.id);
    const story = this.stories.get(storyId) ?? new Story(storyId);
    this.stories.set(storyId, story);
    this.entries.set(profile.article.id, { profile, story });
    this.countTeams(profile, 1);
    story.add(profile, (channel, term) => {
      const holders = this.holders[channel];
      holders.set(term, (holders.get(term) ?? new Set<Story>()).add(story));
    });
  }

  remove(articleId: string): void {
    const entry = this.entries.get(articleId);
    if (!entry) return;
    const { profile, story } = entry;
    this.entries.delete(articleId);
    this.countTeams(profile, -1);
    story.remove(profile, (channel, term) => {
      const holders = this.holders[channel].get(term);
      holders?.delete(story);
      if (holders?.size === 0) this.holders[channel].delete(term);
    });
    if (story.members.size === 0) this.stories.delete(story.id);
  }

  removeBefore(time: number): void {
    for (const [id, { profile }] of this.entries)
      if (profile.article.publishedAt < time) this.remove(id);
  }

  /**
   * How telling a term is, from 0 to 1. Most are counted by stories, so that a name stays telling
   * however much is written on its one story. Teams are counted by articles, or each story that a
   * big club's largest swallowed would make the club look rarer, and draw in the next.
   */
  rarity(channel: Channel, term: string): number {
    const [uses = 0, among] = teamChannels.includes(channel)
      ? [this.teamArticles[channel].get(term), this.entries.size]
      : [this.holders[channel].get(term)?.size, this.stories.size];
    const share = Math.max(0, uses - 1) / (among + ASSUMED_OTHERS);
    const rarity = Math.log(share + 1 / RAREST) / Math.log(1 / RAREST);
    return channel === "player" || channel === "name" ? Math.max(rarity, LEAST_FOR_NAMES) : rarity;
  }

  private countTeams({ terms }: Profile, change: 1 | -1): void {
    for (const channel of teamChannels) {
      const counts = this.teamArticles[channel];
      for (const team of terms[channel].keys()) counts.set(team, (counts.get(team) ?? 0) + change);
    }
  }

  /** The story that holds a fixture's articles. */
  storyOfMatch(matchId: string): Story | undefined {
    const [story] = this.holders.match.get(matchId) ?? [];
    return story;
  }

  /** The few stories of these days that share the most with the article. */
  candidatesFor(profile: Profile): Story[] {
    const overlaps = new Map<Story, number>();
    for (const channel of channels) {
      for (const [term, prominence] of profile.terms[channel]) {
        const holders = this.holders[channel].get(term);
        if (!holders || holders.size > MOST_HOLDERS || pull[channel] === 0) continue;
        const weight = pull[channel] * prominence * this.rarity(channel, term) ** 2;
        for (const story of holders) {
          const share = (story.terms[channel].get(term) ?? 0) / story.members.size;
          overlaps.set(story, (overlaps.get(story) ?? 0) + weight * Math.sqrt(share));
        }
      }
    }
    const candidates: Story[] = [];
    for (const [story] of [...overlaps].sort(([, one], [, other]) => other - one)) {
      if (story.distanceTo(profile) <= STORY_WINDOW && candidates.push(story) === CANDIDATES) break;
    }
    return candidates;
  }
}
