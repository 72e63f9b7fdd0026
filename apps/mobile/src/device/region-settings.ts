export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

export interface Clock {
  timeZone: string | null;
  has24Hours: () => boolean;
}
