import type { Route, RouteInput, RouteOutput } from "@football/domain/api";
import { SECOND } from "@football/domain/time";
import axios, { type AxiosAdapter, type AxiosResponse } from "axios";
import { ApiError, errorStatus, isOutage } from "./api-error";
import { noteRequest, setOnline } from "./connection";

const TIMEOUT = 10 * SECOND;

interface ClientSettings {
  /** Without `/api`. Empty for the page's own origin. */
  serverUrl: string;
  sessionToken?: string;
  /** Called when the server refuses the current session token. */
  onSessionRefused?: () => void;
  /** Replaces the network. */
  adapter?: AxiosAdapter;
}

const settings: ClientSettings = { serverUrl: "" };

export function configureClient(changes: Partial<ClientSettings>): void {
  Object.assign(settings, changes);
}

export function currentSessionToken(): string | undefined {
  return settings.sessionToken;
}

interface Input {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function refusal({ status, data }: AxiosResponse<unknown>): ApiError {
  const { error } = (data ?? {}) as { error?: { code: string; message: string } };
  return new ApiError(error?.code ?? "server_error", error?.message ?? `HTTP ${status}`, status);
}

async function send(
  sessionToken: string | undefined,
  route: Route,
  input: Input,
  signal?: AbortSignal,
): Promise<unknown> {
  const { serverUrl, adapter } = settings;
  const [method, path = ""] = route.split(" ");
  const response = await axios
    .request<unknown>({
      method,
      baseURL: `${serverUrl}/api`,
      url: path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(input.params?.[name] ?? ""),
      ),
      params: input.query,
      data: input.body,
      headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
      timeout: TIMEOUT,
      validateStatus: null,
      signal,
      adapter,
    })
    .catch((error: unknown) => {
      if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
      throw new ApiError(error.code === "ECONNABORTED" ? "timeout" : "network", error.message, 0);
    });

  if (response.status >= 400) throw refusal(response);
  // A hotel's Wi-Fi login page answers 200 as well.
  const isFile = String(response.headers["content-type"]).startsWith("text/csv");
  if (typeof response.data !== "object" && !isFile)
    throw new ApiError("network", "The reply is not JSON", 0);
  return response.data;
}

/** `call` under a given token or none, whatever becomes of the current session. */
export async function callAs<R extends Route>(
  sessionToken: string | undefined,
  route: R,
  input: RouteInput<R>,
  signal?: AbortSignal,
): Promise<RouteOutput<R>> {
  const note = route === "GET /health" ? setOnline : noteRequest;
  try {
    const reply = await send(sessionToken, route, input as Input, signal);
    note(true);
    return reply as RouteOutput<R>;
  } catch (error) {
    if (error instanceof ApiError) note(!isOutage(error));
    throw error;
  }
}

/** One request to a route of the table, as the current user. It fails with an `ApiError`. */
export async function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  signal?: AbortSignal,
): Promise<RouteOutput<R>> {
  const { sessionToken } = settings;
  const hasEnded = (): boolean =>
    sessionToken !== undefined && sessionToken !== settings.sessionToken;
  const reply = await callAs(sessionToken, route, input, signal).catch((error: unknown) => {
    // A late refusal of an older token must not end the session that replaced it.
    if (errorStatus(error) === 401 && sessionToken && !hasEnded()) settings.onSessionRefused?.();
    throw error;
  });
  // Nor may a late reply to one user reach the next.
  if (hasEnded()) throw new ApiError("session_ended", "The session ended meanwhile", 401);
  return reply;
}
