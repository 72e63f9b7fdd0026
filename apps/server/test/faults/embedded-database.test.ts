import { sql } from "kysely";
import Libsql from "libsql";
import { describe, expect, it } from "vitest";
import { importMatches, pick, pickOf } from "../game-world";
import { startTestServer } from "../harness";

const UNAVAILABLE = "503 database_unavailable";

describe("an embedded database", () => {
  it("is read while the disk is full, and loses no pick that it acknowledged", async () => {
    const server = await startTestServer();
    const [id = ""] = await importMatches(server, 1);
    const fan = await server.signIn();
    await sql`pragma max_page_count = 1`.execute(server.db);

    let revision = 0;
    const saveUntilFull = async () => {
      for (;;) ({ revision } = await pick(fan, id, `${revision % 2}-0`));
    };
    await expect(saveUntilFull()).rejects.toThrow(UNAVAILABLE);
    await expect(saveUntilFull()).rejects.toThrow(UNAVAILABLE);
    expect(await pickOf(fan, id)).toMatchObject({ revision });
    expect(server.problems()).toEqual([expect.stringContaining("disk is full")]);

    await sql`pragma max_page_count = 1000000`.execute(server.db);
    await pick(fan, id, "5-5");
    await server.restart();
    expect(await pickOf(fan, id)).toMatchObject({ homeGoals: 5, revision: revision + 1 });
  });

  it("is read while another program locks it, and commits every write afterwards", async () => {
    const server = await startTestServer();
    const fan = await server.signIn({ displayName: "Ana" });
    const other = new Libsql(server.context.settings.databaseUrl);
    await sql`pragma busy_timeout = 10`.execute(server.db);

    other.exec("begin immediate");
    const changeLanguage = fan.call("PATCH /account", { body: { language: "fr" } });
    await expect(changeLanguage).rejects.toThrow(UNAVAILABLE);
    expect(await fan.call("GET /account")).toMatchObject({ language: "en" });
    other.exec("rollback");

    await fan.call("PATCH /account", { body: { displayName: "Bea" } });
    expect(other.prepare("select displayName from users").all()).toEqual([{ displayName: "Bea" }]);
    other.close();
  });
});
