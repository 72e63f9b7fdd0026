import { z } from "zod";
import type {
  PlayerProfileReport,
  SeasonReport,
  SquadMemberReport,
  TeamProfileReport,
} from "../reports";
import { count, id, imageUrl, optional, position, readable, season, text } from "./fields";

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
