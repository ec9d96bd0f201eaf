export const after = (moment: Date | string, milliseconds: number): Date =>
  new Date(new Date(moment).getTime() + milliseconds);

export const before = (moment: Date | string, milliseconds: number): Date =>
  after(moment, -milliseconds);
