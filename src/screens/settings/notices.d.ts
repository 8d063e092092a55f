// Each build writes the module itself from the installed packages: see tools/licences.

export interface LicenceNotice {
  licence: string;
  packages: string[];
  paragraphs: string[];
}

export const notices: LicenceNotice[];
