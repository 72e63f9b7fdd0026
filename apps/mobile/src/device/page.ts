// The web build keeps its document in step here. A phone app has none.

export function setUpPage(): void {}

export function describePage(_locale: string, _theme: "light" | "dark"): void {}
