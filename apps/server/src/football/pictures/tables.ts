export interface Picture {
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

declare module "../../platform/database/schema" {
  interface Tables {
    /** Every badge and photo that the provider has named. */
    pictures: {
      id: string;
      source: string;
      /** Both null until someone has asked for it and it has been fetched. */
      type: string | null;
      bytes: Uint8Array | null;
      /** When a source that failed may be asked again. */
      retryAt: number | null;
    };
  }
}
