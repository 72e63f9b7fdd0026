export interface Picture {
  type: string;
  bytes: Buffer<ArrayBuffer>;
}

declare module "../../platform/database/schema" {
  interface Tables {
    /** Every badge and photo that the provider has named. */
    pictures: {
      id: string;
      source: string;
      /** Both null until someone has asked for it and it has been fetched. */
      type: string | null;
      /** Text, because the two databases' drivers give bytes in different forms. */
      base64: string | null;
      /** When a source that failed may be asked again. */
      retryAt: number | null;
    };
  }
}
