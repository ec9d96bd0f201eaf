export interface Page {
  lead: string;
  sections: { heading: string; points: string[]; link?: string }[];
}
