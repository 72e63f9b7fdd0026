import type { Member, Recap } from "@football/domain/api/league-tables";
import type { Match } from "@football/domain/api/matches";
import { groupBy } from "@football/domain/groups";
import type { Language } from "@football/domain/languages";
import { html } from "hono/html";
import type { Mail } from "../../../platform/mailer";
import { translator } from "../../../platform/translate";
import { matchTitle } from "../match-title";
import type { Mailing, Subscriber } from "./subscriptions";

const MATCHES_LISTED = 10;

interface Reminder extends Mailing {
  subscriber: Subscriber;
  publicUrl: string;
  /** Soonest first. */
  unpicked: Match[];
  recap: Recap | undefined;
}

/** Plain "en" would write American times. */
const dateLocales: Record<Language, string> = { en: "en-GB", es: "es", pt: "pt", fr: "fr" };

/** The first matches, under their kickoff times. */
function matchesByTime({ unpicked, subscriber }: Reminder): [time: string, titles: string[]][] {
  const { language, timeZone } = subscriber;
  const t = translator(language, "leagueMail");
  const kickoffs = new Intl.DateTimeFormat(dateLocales[language], {
    timeZone,
    weekday: "short",
    day: "numeric",
    month: "short",
    hour: "2-digit",
    minute: "2-digit",
    timeZoneName: "short",
  });
  const byTime = groupBy(unpicked.slice(0, MATCHES_LISTED), ({ detail, kickoff }) =>
    detail === "time_to_be_confirmed" ? t("timeUnconfirmed") : kickoffs.format(Date.parse(kickoff)),
  );
  return [...byTime].map(([time, matches]) => [
    time,
    matches.map((match) => matchTitle(match, language)),
  ]);
}

/** By its dates, since the round just before the mail's may still be under way. */
function recapTitle({ round }: Recap, { language, timeZone }: Subscriber): string {
  const days = new Intl.DateTimeFormat(dateLocales[language], {
    timeZone,
    day: "numeric",
    month: "long",
  });
  const dates = days.formatRange(Date.parse(round.startsAt), Date.parse(round.endsAt));
  return translator(language, "leagueMail")("recap.title", { dates });
}

function recapLines(recap: Recap, language: Language): string[] {
  const t = translator(language, "leagueMail");
  const { winners, winningPoints, formerWinners, climber, loneExact, me, players } = recap;
  const list = (members: Member[]): string =>
    new Intl.ListFormat(dateLocales[language]).format(members.map((each) => each.displayName));
  const points = (count: number): string => t("points", { count });
  const lines = [
    winners.length > 0 &&
      t("recap.won", {
        count: winners.length,
        names: list(winners),
        points: points(winningPoints),
      }),
    formerWinners.length > 0 && t("recap.changed", { names: list(formerWinners) }),
    recap.outstanding > 0 && t("recap.outstanding", { count: recap.outstanding }),
    climber && t("recap.climber", { name: climber.displayName, count: climber.places }),
    loneExact &&
      t("recap.loneExact", {
        name: loneExact.displayName,
        result: matchTitle(loneExact.match, language, loneExact.match.regularScore),
      }),
    me.rank === null
      ? t("recap.absent")
      : t("recap.own", { rank: me.rank, players, points: points(me.points) }),
    me.seasonRank !== null && t("recap.season", { rank: me.seasonRank }),
  ];
  return lines.flatMap((line) => line || []);
}

/** It names matches and results, and never anyone's pick for a match to come. */
export async function writeReminder(reminder: Reminder): Promise<Mail> {
  const { subscriber, publicUrl, leagueId, kind, unpicked, recap } = reminder;
  const { language, leagueName: league, unsubscribeToken } = subscriber;
  const t = translator(language, "leagueMail");
  const subject = t("subject", { league, count: unpicked.length });
  const intro = t(`intro.${kind}`);
  const matches = matchesByTime(reminder);
  const unlisted = unpicked.length - MATCHES_LISTED;
  const more = unlisted > 0 ? [t("more", { count: unlisted })] : [];
  const heading = recap && recapTitle(recap, subscriber);
  const story = recap ? recapLines(recap, language) : [];
  const pickUrl = `${publicUrl}/league/${leagueId}?tab=picks`;
  const stopUrl = `${publicUrl}/unsubscribe/${unsubscribeToken}`;
  const why = t("why", { league });

  const page = await html`<!doctype html>
    <html lang="${language}">
      <body style="margin:0;padding:24px;background:#fdfdfc;color:#12110d;font:16px/1.5 sans-serif">
        <h1 style="font-size:20px">${subject}</h1>
        <p>${intro}</p>
        ${matches.map(
          ([time, titles]) =>
            html`<p><b>${time}</b>${titles.map((title) => html`<br />${title}`)}</p>`,
        )}
        ${more.map((line) => html`<p>${line}</p>`)}
        <p>
          <a
            href="${pickUrl}"
            style="display:inline-block;padding:12px 24px;border-radius:9px;background:#0d74ce;color:#fff;font-weight:600;text-decoration:none"
            >${t("button")}</a
          >
        </p>
        ${
          recap &&
          html`<div style="padding:4px 18px;border-radius:16px;background:#486284;color:#fff">
            <h2 style="font-size:16px">${heading}</h2>
            ${story.map((line) => html`<p>${line}</p>`)}
          </div>`
        }
        <p style="color:#646464;font-size:13px">
          ${why} <a href="${stopUrl}" style="color:#646464">${t("unsubscribe")}</a>
        </p>
      </body>
    </html>`;
  const paragraphs = [
    [intro],
    ...matches.map(([time, titles]) => [time, ...titles.map((title) => `- ${title}`)]),
    more,
    [t("button"), pickUrl],
    heading ? [heading, ...story] : [],
    [why, t("unsubscribe"), stopUrl],
  ];
  return {
    to: subscriber.email,
    subject,
    text: paragraphs.flatMap((lines) => lines.join("\n") || []).join("\n\n"),
    html: page.toString(),
    headers: {
      "List-Unsubscribe": `<${publicUrl}/api/unsubscribe/${unsubscribeToken}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
      "Auto-Submitted": "auto-generated",
    },
  };
}
