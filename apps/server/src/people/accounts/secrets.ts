import { hash, randomBytes, randomInt } from "node:crypto";

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

export function newCode(): string {
  return String(randomInt(1_000_000)).padStart(6, "0");
}

export function hashSecret(secret: string): string {
  return hash("sha256", secret, "base64url");
}

export function hashCode(email: string, code: string): string {
  return hashSecret(`${email} ${code}`);
}
