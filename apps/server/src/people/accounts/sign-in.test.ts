import { MINUTE } from "@football/domain/time";
import { expect, it } from "vitest";
import { createCaller } from "../../../test/api-caller";
import { describeOnEachDatabase } from "../../../test/harness";
import { readSignInMail } from "../../../test/smtp-inbox";
import type { TestServer } from "../../../test/test-server";

const email = "ana@example.com";

async function requestMail(server: TestServer, address = email) {
  await server.call("POST /auth/email-link", { body: { email: address } });
  return readSignInMail(server.mails.at(-1)?.text);
}

const otherThan = (code: string) => (code === "000000" ? "000001" : "000000");

describeOnEachDatabase("signing in", (start) => {
  it("gives one session for a link, however many ask at once, and nothing for opening it", async () => {
    const server = await start();
    const { link, token, code } = await requestMail(server);
    await fetch(link, { method: "HEAD" });
    await fetch(link);
    server.clock.advance(2 * MINUTE);

    const verify = () => server.call("POST /auth/verify", { body: { token } });
    const results = await Promise.allSettled(Array.from({ length: 10 }, verify));
    const accepted = results.filter((result) => result.status === "fulfilled");
    expect(accepted).toHaveLength(1);
    await expect(server.call("POST /auth/verify", { body: { email, code } })).rejects.toThrow(
      "invalid_code",
    );

    const { sessionToken = "", profile } = accepted[0]?.value ?? {};
    expect(profile?.displayName).toMatch(/^Fan \d+$/);
    expect(await createCaller(() => server.url, sessionToken)("GET /account")).toEqual(profile);
    expect(
      JSON.stringify(await server.db.selectFrom("sessions").selectAll().execute()),
    ).not.toContain(sessionToken);
  });

  it("takes the code, and finds the account whatever the address's case and spaces", async () => {
    const server = await start();
    const account = await server.signIn({ email });
    const { code, token } = await requestMail(server, " Ana@Example.COM ");
    const stored = Object.values(
      await server.db.selectFrom("signIns").selectAll().executeTakeFirstOrThrow(),
    );
    expect(stored).not.toContain(code);
    expect(stored).not.toContain(token);

    const typed = `${code.slice(0, 3)} ${code.slice(3)}`;
    expect(
      await server.call("POST /auth/verify", { body: { email: "ANA@example.com", code: typed } }),
    ).toMatchObject({ profile: { id: account.id }, newAccount: false });
  });

  it.each([
    [4, /^signed in/],
    [5, /tries_spent/],
  ])("after %i wrong codes, the right one gives %s", async (guesses, outcome) => {
    const server = await start();
    const { code } = await requestMail(server);
    const enter = (typed: string) =>
      server
        .call("POST /auth/verify", { body: { email, code: typed } })
        .then(() => "signed in", String);
    await Promise.all(Array.from({ length: guesses - 1 }, () => enter(otherThan(code))));
    expect(await enter(otherThan(code))).toMatch(guesses < 5 ? "invalid_code" : "tries_spent");
    expect(await enter(code)).toMatch(outcome);
  });

  it("lets link and code expire after 15 minutes", async () => {
    const server = await start();
    const { token, code } = await requestMail(server);
    server.clock.advance(15 * MINUTE);
    await expect(server.call("POST /auth/verify", { body: { token } })).rejects.toThrow(
      "invalid_link",
    );
    await expect(server.call("POST /auth/verify", { body: { email, code } })).rejects.toThrow(
      "invalid_code",
    );
    await server.runJobs("prune-sign-ins");
    expect(await server.db.selectFrom("signIns").selectAll().execute()).toEqual([]);
  });

  it("limits the mails to one address across servers, until the period is over", async () => {
    const server = await start();
    const sibling = await server.startSibling();
    for (let sent = 0; sent < 5; sent++) await requestMail(server);
    await expect(sibling.call("POST /auth/email-link", { body: { email } })).rejects.toThrow("429");
    await requestMail(server, "bea@example.com");
    server.clock.advance(15 * MINUTE);
    await requestMail(server);
    expect(server.mails).toHaveLength(7);
  });

  it("ends a session on every server at sign-out, and leaves the user's other sessions", async () => {
    const server = await start();
    const sibling = await server.startSibling();
    const [phone, laptop] = [await server.signIn({ email }), await server.signIn({ email })];
    const phoneAtSibling = createCaller(() => sibling.url, phone.token);
    await phoneAtSibling("GET /account");

    await phone.call("POST /auth/sign-out");
    await sibling.context.changes.sync();
    await expect(phone.call("GET /account")).rejects.toThrow("401");
    await expect(phoneAtSibling("GET /account")).rejects.toThrow("401");
    expect(await laptop.call("GET /account")).toMatchObject({ email });
  });

  it("keeps display names unique, ignoring case and accents", async () => {
    const server = await start();
    const [first, second] = [await server.signIn(), await server.signIn()];
    const rename = (user: typeof first, displayName: string) =>
      user.call("PATCH /account", { body: { displayName } });
    expect(await rename(first, "  João   Silva ")).toMatchObject({ displayName: "João Silva" });
    expect(await rename(first, "joão silva")).toMatchObject({ displayName: "joão silva" });
    await expect(rename(second, "JOAO SILVA")).rejects.toThrow("409 name_taken");
    for (const name of ["Jo", "x".repeat(21), "Jo\u200bão Silva", "\u3164\u3164\u3164"]) {
      await expect(rename(second, name)).rejects.toThrow("400");
    }
  });
});
