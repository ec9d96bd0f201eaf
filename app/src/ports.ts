import type {
  Ad,
  AdReportReason,
  Api,
  GeoResult,
  Locale,
  RequestOf,
  SignedIn,
} from '@rental/domain';

export interface Geocoder {
  search(text: string): Promise<GeoResult[]>;
}

export interface Accounts {
  requestCode(email: string, locale: Locale): Promise<{ codeLength: number }>;
  verifyCode(email: string, code: string): Promise<SignedIn>;
  signInWithApple(credential: RequestOf<Api['signInWithApple']>): Promise<SignedIn>;
}

export interface AdSource {
  load(audience: { city?: string; locale: Locale }): Promise<Ad[]>;
  countTap(): Promise<unknown>;
  report(id: string, reason: AdReportReason): Promise<unknown>;
}

export interface UploadOptions {
  contentType: string;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}

export interface FileStore {
  /** Resolves once the whole file is stored. */
  put(uploadUrl: string, file: Blob, options: UploadOptions): Promise<void>;
}

export interface Ports {
  fileStore: FileStore;
  adSource: AdSource;
  geocoder: Geocoder;
  accounts: Accounts;
}
