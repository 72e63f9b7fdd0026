import { ApiError } from "@football/client/api-error";
import type { UserProfile } from "@football/domain/api/accounts";
import type { Follow } from "@football/domain/api/follows";
import type { ApiRequest, ApiTable } from "./support/fake-api";
import { testProfile } from "./support/render-app";

export const networks = ["up", "down", "slow", "loses replies"] as const;

interface Account {
  profile: UserProfile;
  follows: Set<string>;
}

/** The accounts' routes in memory, behind a network that can fail. */
export function createAccountsServer() {
  const accounts = new Map<string, Account>();
  const sessions = new Map<string, Account>();
  const state = { network: "up" as (typeof networks)[number] };
  let count = 0;

  function revoke(account: Account | undefined) {
    for (const [token, owner] of sessions) if (owner === account) sessions.delete(token);
  }

  function remove(email: string) {
    revoke(accounts.get(email));
    accounts.delete(email);
  }

  function route<Reply>(answer: (account: Account, request: ApiRequest, token: string) => Reply) {
    return async (request: ApiRequest): Promise<Reply> => {
      const { network } = state;
      const cut = new ApiError("network", "No connection", 0);
      if (network === "down") throw cut;
      const token = String(request.authorization).replace("Bearer ", "");
      const account = sessions.get(token);
      const reply = account && answer(account, request, token);
      if (network === "loses replies") throw cut;
      if (network === "slow") await new Promise((resolve) => setTimeout(resolve, 5000));
      if (!reply) throw new ApiError("unauthorized", "Sign in first.", 401);
      return reply;
    };
  }

  const listOf = ({ follows }: Account) => ({
    items: [...follows].map((id) => ({ targetType: "team", targetId: id, name: id }) as Follow),
  });
  const done = (_change: unknown) => ({ ok: true as const });

  const api: ApiTable = {
    "GET /account": route(({ profile }) => profile),
    "PATCH /account": route((account, { body }) => {
      account.profile = { ...account.profile, ...(body as object) };
      return account.profile;
    }),
    "DELETE /account": route(({ profile }) => done(remove(profile.email))),
    "POST /auth/sign-out": route((_account, _request, token) => done(sessions.delete(token))),
    "GET /follows": route(listOf),
    "POST /follows/merge": route((account, { body }) => {
      for (const { targetId } of (body as { follows: Follow[] }).follows)
        account.follows.add(targetId);
      return listOf(account);
    }),
    "PUT /follows/:targetType/:targetId": route(({ follows }, { params }) =>
      done(follows.add(params.targetId!)),
    ),
  };

  function openSession(name: string) {
    const email = `${name}@example.com`;
    const account = accounts.get(email) ?? {
      profile: { ...testProfile, id: `<account ${++count}>`, email },
      follows: new Set<string>(),
    };
    const token = `token ${++count}`;
    accounts.set(email, account);
    sessions.set(token, account);
    return { token, profile: account.profile };
  }

  return Object.assign(state, { api, accounts, sessions, openSession, revoke, remove });
}
