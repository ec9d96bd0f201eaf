import type { Ad, AdReportReason, GeoResult, Locale, SignedIn } from '@rental/domain';

export interface Geocoder {
  search(text: string): Promise<GeoResult[]>;
}

export interface Accounts {
  requestCode(email: string, locale: Locale): Promise<unknown>;
  verifyCode(email: string, code: string): Promise<SignedIn>;
}

export interface AdSource {
  load(audience: { city?: string; locale: Locale }): Promise<Ad[]>;
  report(id: string, reason: AdReportReason): Promise<unknown>;
}

export interface Ports {
  adSource: AdSource;
  geocoder: Geocoder;
  accounts: Accounts;
}
