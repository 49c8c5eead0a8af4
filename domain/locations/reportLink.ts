const REPORT_LINK_PATTERN = /^snagline:\/{2,3}report\/?(?:\?([^#]*))?(?:#.*)?$/i;

export interface ReportLink {
  location?: string;
}

/** Parses `snagline://report?location=…`. Returns undefined for any other `url`. */
export function parseReportLink(url: string): ReportLink | undefined {
  const match = REPORT_LINK_PATTERN.exec(url);
  if (!match) {
    return undefined;
  }
  const location = new URLSearchParams(match[1]).get('location')?.trim();
  return location ? { location } : {};
}

/** The inverse of `parseReportLink`. The result is ASCII, as the QR encoder requires. */
export function buildReportLink(locationName: string): string {
  return `snagline://report?location=${encodeURIComponent(locationName)}`;
}
