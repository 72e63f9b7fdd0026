import type { Club } from "../clubs/club";

export const INK = "#14181f";

export const svg = (width: number, height: number, content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" font-family="Helvetica, Arial, sans-serif" font-weight="700" text-anchor="middle">${content}</svg>`;

export const placed = (x: number, y: number, scale: number, content: string): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${content}</g>`;

function brightness(color: string): number {
  const [red = 0, green = 0, blue = 0] = Buffer.from(color, "hex");
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** The deeper of a club's two colours, for grounds that white must show on. */
export function deepColor({ colors: [primary, secondary] }: Club): string {
  const isPale = brightness(primary) > 150 && brightness(secondary) < brightness(primary);
  const color = isPale ? secondary : primary;
  return brightness(color) > 190 ? INK : `#${color}`;
}

const PATTERNS: Partial<Record<string, string>> = {
  stripes: "M14 0h14v100H14zM43 0h14v100H43zM72 0h14v100H72z",
  hoops: "M0 16h100v14H0zM0 44h100v14H0zM0 72h100v14H0z",
  halves: "M50 0h50v100H50z",
  sash: "M78 0h22v10L22 100H0V90z",
};

/** A shape within a square of 100, filled with the club's kit. */
export function inKit(club: Club, name: string, shape: string): string {
  const [primary, secondary] = club.colors;
  const id = `${name}${club.id}`;
  return `<clipPath id="${id}"><path d="${shape}"/></clipPath><path d="${shape}" fill="#${primary}"/><path d="${PATTERNS[club.pattern] ?? ""}" fill="#${secondary}" clip-path="url(#${id})"/>`;
}
