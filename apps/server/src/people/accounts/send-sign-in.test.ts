import { setTimeout } from "node:timers/promises";
import { SECOND } from "@football/domain/time";
import type { SMTPServerOptions } from "smtp-server";
import { describe, expect, it, onTestFinished } from "vitest";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { readSignInMail, startSmtpInbox } from "../../../test/smtp-inbox";
import type { TestServer } from "../../../test/test-server";
import { BULK_CONNECTIONS } from "../../platform/mailer";

const email = "ana@example.com";
const OFFICE = "203.0.113.7";

/** As through a proxy on the server's own machine. */
async function askFrom(server: TestServer, client: string | undefined, address: string) {
  const response = await fetch(`${server.url}/api/auth/email-link`, {
    method: "POST",
    headers: client ? { "x-forwarded-for": client } : {},
    body: JSON.stringify({ email: address }),
  });
  await response.text();
  return response.status;
}

async function startWithRelay(options: SMTPServerOptions = {}, login = "", query = "") {
  const inbox = await startSmtpInbox(options);
  onTestFinished(inbox.close);
  const SMTP_URL = inbox.url.replace("//", `//${login}`) + query;
  const server = await startTestServer({
    environment: { SMTP_URL, PUBLIC_URL: "https://scores.example/" },
  });
  const ask = (address = email) =>
    server.call("POST /auth/email-link", { body: { email: address, language: "pt-PT" } });
  return { inbox, server, ask };
}

const refusal = (responseCode: number, text: string) =>
  Object.assign(new Error(text), { responseCode });

describeOnEachDatabase("the limit on a client's mails", (start) => {
  it("counts only mails that left, and only against that client", async () => {
    const server = await start();
    const { mailer } = server.context;
    const { send } = mailer;
    for (let tries = 0; tries < 8; tries++) {
      expect(await askFrom(server, OFFICE, email)).toBe(tries < 5 ? 200 : 429);
    }
    mailer.send = () => Promise.reject(new Error("down"));
    expect(await askFrom(server, OFFICE, "bea@example.com")).toBe(503);
    mailer.send = send;

    for (let sent = 5; sent < 200; sent++) {
      expect(await askFrom(server, OFFICE, `fan${sent}@example.com`)).toBe(200);
    }
    for (let tries = 0; tries < 6; tries++) {
      expect(await askFrom(server, OFFICE, "bea@example.com")).toBe(429);
    }
    expect(await askFrom(server, "203.0.113.8", "bea@example.com")).toBe(200);
  });
});

it("does not take all fans for one behind a proxy that names no client", async () => {
  const server = await startTestServer();
  for (let sent = 0; sent <= 200; sent++) {
    expect(await askFrom(server, undefined, `fan${sent}@example.com`)).toBe(200);
  }
});

describe("over SMTP", () => {
  it("mails in the user's language, and logs no secret", async () => {
    const { inbox, server, ask } = await startWithRelay();
    expect(await ask()).toEqual({ ok: true });
    const [mail] = inbox.mails;
    const { link, token, code } = readSignInMail(mail?.text);
    expect(mail?.subject).toBe("Entra no Football News Scores");
    expect(link).toBe(`https://scores.example/sign-in?token=${token}`);
    expect(mail?.html).toContain(`href="${link}"`);
    await server.call("POST /auth/verify", { body: { email, code } });
    expect(server.logLines.join()).not.toMatch(new RegExp(`${email}|${token}`));
  });

  it("reaches an address that is not plain ASCII, as one account under any spelling", async () => {
    const { inbox, server, ask } = await startWithRelay();
    await ask("José@München.example");
    expect(inbox.mails[0]?.to).toMatchObject({ value: [{ address: "josé@münchen.example" }] });
    const { code } = readSignInMail(inbox.mails[0]?.text);
    const body = { email: "jose\u0301@xn--mnchen-3ya.example", code };
    const { profile } = await server.call("POST /auth/verify", { body });
    expect(profile.email).toBe("josé@münchen.example");
  });

  it.each([
    [550, "5.1.1 <ana@example.com>: no such user", "400 address_refused"],
    [554, "5.7.1 <ana@example.com>: relay access denied", "503 mail_unavailable"],
    [451, "4.7.1 try later, ANA@example.com", "503 mail_unavailable"],
  ])("logs the reply %i %s without the address", async (status, text, told) => {
    const { server, ask } = await startWithRelay({
      onRcptTo: (_address, _session, done) => done(refusal(status, text)),
    });
    await expect(ask()).rejects.toThrow(told);
    expect(server.logLines.join()).toContain(`${status} ${text.replace(/ana@\w+.com/i, "…@…")}`);
    expect(server.logLines.join()).not.toMatch(/ana@/i);
  });

  it("keeps the code of a mail that the server is slow to greet and to take", async () => {
    const { inbox, server, ask } = await startWithRelay({
      onConnect: (_session, done) => void setTimeout(5 * SECOND).then(() => done()),
    });
    inbox.accepting = new Promise(() => {});
    expect(await ask()).toEqual({ ok: true, delayed: true });
    await expect.poll(() => inbox.mails, { timeout: 20 * SECOND }).toHaveLength(1);
    const { code } = readSignInMail(inbox.mails[0]?.text);
    await server.call("POST /auth/verify", { body: { email, code } });
  });

  it.each([
    ["", []],
    ["?requireTLS=false", ["secret"]],
  ])("with no STARTTLS and the option '%s', sends the passwords %j", async (query, sent) => {
    const passwords: unknown[] = [];
    const onAuth: SMTPServerOptions["onAuth"] = ({ password }, _session, done) => {
      passwords.push(password);
      done(null, { user: "scores" });
    };
    const relay = await startWithRelay({ allowInsecureAuth: true, onAuth }, "me:secret@", query);
    await relay.ask().catch(() => {});
    expect(passwords).toEqual(sent);
    expect(relay.inbox.mails).toHaveLength(sent.length);
  });

  it("sends a sign-in mail past any queue of bulk mails", async () => {
    const { inbox, server, ask } = await startWithRelay();
    const { mailer } = server.context;
    const lanes: string[] = [];
    mailer.onOutcome(({ lane }) => lanes.push(lane));
    let release = () => {};
    inbox.accepting = new Promise((resolve) => (release = resolve));
    const headers = { "List-Unsubscribe": "<https://scores.example/stop>" };
    const reminder = { to: email, subject: "Pick", text: "Now", html: "Now", headers };
    const bulk = Array.from({ length: 20 }, () => mailer.send(reminder, "bulk"));
    await expect.poll(() => inbox.mails, { timeout: 20 * SECOND }).toHaveLength(BULK_CONNECTIONS);

    inbox.accepting = Promise.resolve();
    await ask();
    await expect.poll(() => lanes, { timeout: 20 * SECOND }).toEqual(["urgent"]);
    release();
    expect(await Promise.all(bulk)).toEqual(Array(20).fill(expect.stringMatching(/^250 /)));
    expect(inbox.mails[0]?.headers.get("list")).toMatchObject({
      unsubscribe: { url: "https://scores.example/stop" },
    });
  });
});
