const light = {
  background: "#fdfdfc",
  card: "#f6f6f3",
  divider: "#e5e3dc",
  /** Behind segments, bars and skeletons. */
  track: "#eeede8",
  /** The edge of a control. */
  outline: "#8f876f",
  color: "#12110d",
  muted: "#646464",
  action: "#0d74ce",
  onAction: "#ffffff",
  link: "#0b66b6",
  /** The user's own row, or a followed team's. */
  highlight: "#ecf5fe",
  navy: "#486284",
  navyDeep: "#364b68",
  onNavy: "#ffffff",
  onNavyMuted: "#dfe7f1",
  live: "#17752c",
  onLive: "#ffffff",
  pitch: "#1d7a33",
  pitchStripe: "#1a712f",
  pitchLine: "rgba(255,255,255,0.35)",
  infoFill: "#d5efff",
  info: "#0a5ca5",
  successFill: "#d6f1df",
  success: "#176440",
  warningFill: "#fff3b0",
  warning: "#765000",
  dangerFill: "#ffdbdc",
  danger: "#ad1f24",
  onDanger: "#ffffff",
  yellowCard: "#f5c400",
  redCard: "#dc3e42",
  gold: "#d9a400",
  silver: "#8d8d8d",
  bronze: "#d9631b",
  shadow: "rgba(0,0,0,0.16)",
  scrim: "rgba(0,0,0,0.5)",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: "#0f0e0b",
  card: "#181611",
  divider: "#322f24",
  track: "#26241c",
  outline: "#7a705a",
  color: "#f9f8f6",
  muted: "#b4b4b4",
  action: "#3b9eff",
  onAction: "#0f0e0b",
  link: "#70b8ff",
  highlight: "#111d2e",
  navy: "#364a64",
  navyDeep: "#263549",
  onNavy: "#ffffff",
  onNavyMuted: "#d3dce8",
  live: "#4dcb68",
  onLive: "#0f0e0b",
  pitch: "#175c28",
  pitchStripe: "#145424",
  pitchLine: "rgba(255,255,255,0.28)",
  infoFill: "#003362",
  info: "#70b8ff",
  successFill: "#113b29",
  success: "#3dd68c",
  warningFill: "#362b00",
  warning: "#f5e147",
  dangerFill: "#500f1c",
  danger: "#ff9592",
  onDanger: "#0f0e0b",
  yellowCard: "#f5c400",
  redCard: "#ec5d5e",
  gold: "#ffe629",
  silver: "#a8a8a8",
  bronze: "#f7853b",
  shadow: "rgba(0,0,0,0.4)",
  scrim: "rgba(0,0,0,0.7)",
};

export const themes = { light, dark };
export type ThemeName = keyof typeof themes;

/** Each tone's fill and the text that is readable on it. */
export const tones = {
  neutral: { fill: "track", text: "muted" },
  info: { fill: "infoFill", text: "info" },
  success: { fill: "successFill", text: "success" },
  warning: { fill: "warningFill", text: "warning" },
  danger: { fill: "dangerFill", text: "danger" },
  live: { fill: "live", text: "onLive" },
  onNavy: { fill: "navyDeep", text: "onNavy" },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;
export type Tone = keyof typeof tones;

export const space = { xxs: 2, xs: 4, sm: 7, md: 13, lg: 18, xl: 24, xxl: 32 };
/** No name here may also be a colour's: Tamagui would take the colour. */
export const radius = {
  badge: 5,
  segment: 7,
  box: 9,
  tile: 12,
  feature: 16,
  pill: 28,
  round: 999,
};

export const fontFamilies = {
  regular: "Montserrat_400Regular",
  semibold: "Montserrat_600SemiBold",
  bold: "Montserrat_700Bold",
} as const;

export const TAP_SIZE = 44;
/** On a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 640;
/** What the column grows to for a pitch, a grid or a bracket. */
export const WIDE_COLUMN_WIDTH = 1080;
