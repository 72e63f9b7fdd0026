export async function openLink(url: string): Promise<void> {
  window.open(url, "_blank", "noopener,noreferrer");
}

async function share(data: ShareData, fallback: string): Promise<"offered" | "copied"> {
  if (typeof navigator.share !== "function") {
    await navigator.clipboard.writeText(fallback);
    return "copied";
  }
  await navigator.share(data).catch((error: unknown) => {
    // Closing the sheet is not a failure.
    if (!(error instanceof DOMException && error.name === "AbortError")) throw error;
  });
  return "offered";
}

export function shareLink(title: string, url: string): Promise<"offered" | "copied"> {
  return share({ title, url }, url);
}

export function shareMessage(text: string): Promise<"offered" | "copied"> {
  return share({ text }, text);
}
