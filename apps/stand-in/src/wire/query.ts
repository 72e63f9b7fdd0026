export type Query = Partial<Record<string, string>>;

const MAX_IDS = 20;

/** A request that the provider turns down with `errors: {key: message}` under HTTP 200. */
export class Refusal extends Error {
  constructor(
    readonly key: string,
    message: string,
  ) {
    super(message);
  }
}

export function optionalInteger(query: Query, name: string): number | undefined {
  const value = query[name];
  if (value === undefined) return undefined;
  if (!/^\d+$/.test(value)) throw new Refusal(name, `The ${name} field must contain an integer.`);
  return Number(value);
}

export function integer(query: Query, name: string): number {
  const value = optionalInteger(query, name);
  if (value === undefined) throw new Refusal(name, `The ${name} field is required.`);
  return value;
}

export function idList(query: Query, name: string): number[] {
  const value = query[name] ?? "";
  if (!/^\d+(-\d+)*$/.test(value)) throw new Refusal(name, `The ${name} field must be id-id-id.`);
  const ids = value.split("-").map(Number);
  if (ids.length > MAX_IDS) throw new Refusal(name, `The ${name} field takes ${MAX_IDS} at most.`);
  return ids;
}

export function optionalDay(query: Query, name: string): number | undefined {
  const value = query[name];
  if (value === undefined) return undefined;
  const time = Date.parse(`${value}T00:00:00Z`);
  if (Number.isNaN(time)) throw new Refusal(name, `The ${name} field must contain a valid date.`);
  return time;
}
