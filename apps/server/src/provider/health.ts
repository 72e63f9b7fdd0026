import type { ProviderHealth } from "@football/domain/api/health";
import type { DataContext } from "../context";

export async function readProviderHealth(_context: DataContext): Promise<ProviderHealth> {
  return { available: false, updatedAt: null, importProgress: null };
}
