import { byChannel, channels, type Channel, type Profile, type Terms } from "./profile";

const LATEST_MEMBERS = 8;

/** The articles on one story, and the sum of their terms. */
export class Story {
  readonly members = new Set<Profile>();
  readonly terms = byChannel((): Terms => new Map());
  private latestMembers: Profile[] | undefined;

  constructor(readonly id: string) {}

  latest(): readonly Profile[] {
    return (this.latestMembers ??= [...this.members].slice(-LATEST_MEMBERS));
  }

  /** How much of the story has the term, from 0 to 1. */
  shareOf(channel: Channel, term: string): number {
    return (this.terms[channel].get(term) ?? 0) / this.members.size;
  }

  /** The time between the article and the nearest of the story's. */
  distanceTo({ article }: Profile): number {
    let distance = Infinity;
    for (const member of this.members) {
      distance = Math.min(distance, Math.abs(member.article.publishedAt - article.publishedAt));
    }
    return distance;
  }

  /** Tells `onTerm` of each term that the story did not have. */
  add(profile: Profile, onTerm: (channel: Channel, term: string) => void): void {
    this.members.add(profile);
    this.latestMembers = undefined;
    for (const channel of channels) {
      for (const [term, prominence] of profile.terms[channel]) {
        const sum = this.terms[channel].get(term) ?? 0;
        this.terms[channel].set(term, sum + prominence);
        if (sum === 0) onTerm(channel, term);
      }
    }
  }

  /** Tells `onTerm` of each term that the story no longer has. */
  remove(profile: Profile, onTerm: (channel: Channel, term: string) => void): void {
    this.members.delete(profile);
    this.latestMembers = undefined;
    for (const channel of channels) {
      for (const [term, prominence] of profile.terms[channel]) {
        const sum = (this.terms[channel].get(term) ?? 0) - prominence;
        if (sum > 0) this.terms[channel].set(term, sum);
        else if (this.terms[channel].delete(term)) onTerm(channel, term);
      }
    }
  }
}
