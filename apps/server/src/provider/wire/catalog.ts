import { z } from "zod";
import type {
  PlayerProfileReport,
  SeasonReport,
  SquadMemberReport,
  StandingReport,
  TeamProfileReport,
} from "../reports";
import {
  count,
  countOrZero,
  id,
  imageUrl,
  optional,
  position,
  readable,
  season,
  team,
  text,
} from "./fields";

/** A competition's current season, if it has one. */
export const wireSeason = z
  .object({
    league: z.object({ id, logo: imageUrl }),
    seasons: readable(z.object({ year: season, current: z.boolean() })),
  })
  .transform(({ league, seasons }): SeasonReport[] => {
    const current = seasons.findLast(({ current }) => current);
    return current
      ? [{ competitionId: league.id, season: current.year, badgeUrl: league.logo }]
      : [];
  });

export const wireTeamProfile = z
  .object({
    team: z.object({
      id,
      name: text,
      logo: imageUrl,
      country: optional(text),
      national: z.boolean().catch(false),
    }),
  })
  .transform(({ team: { logo, ...team } }): TeamProfileReport => ({ ...team, badgeUrl: logo }));

const squadMember = z
  .object({
    id,
    name: text,
    age: optional(z.int().min(12).max(60)),
    number: optional(count),
    position,
    photo: imageUrl,
  })
  .transform(({ photo, ...member }): SquadMemberReport => ({ ...member, photoUrl: photo }));

export const wireSquad = z
  .object({ players: readable(squadMember) })
  .transform(({ players }) => players);

export const wirePlayerProfile = z
  .object({
    player: z.object({
      id,
      name: text,
      firstname: optional(text),
      lastname: optional(text),
      nationality: optional(text),
      birth: optional(z.object({ date: z.iso.date() })),
    }),
  })
  .transform(({ player: { firstname, lastname, birth, ...player } }): PlayerProfileReport => ({
    ...player,
    firstName: firstname,
    lastName: lastname,
    birthDate: birth?.date ?? null,
  }));

const standing = z
  .object({
    rank: count,
    team,
    group: optional(text),
    // Deductions can take a team below zero.
    points: z.int().min(-999).max(9999).nullable(),
    all: z.object({
      played: countOrZero,
      win: countOrZero,
      draw: countOrZero,
      lose: countOrZero,
      goals: optional(z.object({ for: countOrZero, against: countOrZero })),
    }),
  })
  .transform(({ rank, team, group, points, all }): StandingReport => ({
    group,
    team,
    position: rank,
    played: all.played,
    won: all.win,
    drawn: all.draw,
    lost: all.lose,
    goalsFor: all.goals?.for ?? 0,
    goalsAgainst: all.goals?.against ?? 0,
    points: points ?? 0,
  }));

/** The rows of all of a competition's tables, in the provider's order. */
export const wireStandings = z
  .object({ league: z.object({ standings: readable(readable(standing)) }) })
  .transform(({ league }) => league.standings.flat());
