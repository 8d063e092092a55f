export interface LayoutOptions {
  width: number;
  pageHeight: number;
  /** One column, in which every card spans the whole width. */
  fullWidth: boolean;
  /** The keys of sections that are left out. */
  hiddenSections: string[];
}
