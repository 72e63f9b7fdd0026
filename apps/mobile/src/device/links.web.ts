export async function openLink(url: string): Promise<void> {
  window.open(url, "_blank", "noopener,noreferrer");
}

export async function shareLink(title: string, url: string): Promise<"offered" | "copied"> {
  if (typeof navigator.share !== "function") {
    await navigator.clipboard.writeText(url);
    return "copied";
  }
  await navigator.share({ title, url }).catch((error: unknown) => {
    // Closing the sheet is not a failure.
    if (!(error instanceof DOMException && error.name === "AbortError")) throw error;
  });
  return "offered";
}
