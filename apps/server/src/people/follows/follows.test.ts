import { MAX_FOLLOWS } from "@football/domain/limits";
import { expect, it } from "vitest";
import { describeOnEachDatabase } from "../../../test/harness";

const team = (id: number) => ({ targetType: "team" as const, targetId: String(id) });

describeOnEachDatabase("follows", (start) => {
  it("merges a guest's follows without duplicates, and syncs single changes", async () => {
    const server = await start();
    const [ana, bea] = [await server.signIn(), await server.signIn()];
    await ana.call("PUT /follows/:targetType/:targetId", { params: team(1) });
    await bea.call("PUT /follows/:targetType/:targetId", { params: team(2) });

    const follows = [team(1), team(2), team(2), { targetType: "player" as const, targetId: "2" }];
    expect((await ana.call("POST /follows/merge", { body: { follows } })).items).toHaveLength(3);

    await ana.call("DELETE /follows/:targetType/:targetId", { params: team(2) });
    expect((await ana.call("GET /follows")).items).toMatchObject([team(1), follows[3]]);
    expect((await bea.call("GET /follows")).items).toMatchObject([team(2)]);
    await expect(server.call("GET /follows")).rejects.toThrow("401");
  });

  it("merges as many as fit, and then refuses a new follow but not a repeated one", async () => {
    const user = await (await start()).signIn();
    const follows = Array.from({ length: MAX_FOLLOWS - 1 }, (_, id) => team(id));
    await user.call("POST /follows/merge", { body: { follows } });
    const body = { follows: [team(1), team(901), team(900)] };
    const { items } = await user.call("POST /follows/merge", { body });
    expect(items).toHaveLength(MAX_FOLLOWS);
    expect(items).toContainEqual(expect.objectContaining(team(901)));
    const follow = (id: number) =>
      user.call("PUT /follows/:targetType/:targetId", { params: team(id) });
    await expect(follow(900)).rejects.toThrow("409 too_many_follows");
    await follow(901);
  });
});
